import { PerspectiveCamera } from "three";
import {
  type CameraView,
  FIELD_OF_VIEW_DEG,
  ORBIT_CENTRE_HEIGHT_M,
  ORBIT_RADIUS_M,
} from "@/components/car/camera-view";

// The clipping range is tight because Android's depth buffer may have only 16 bits.
const SCENE_RADIUS_M = 5;

export class CarCamera extends PerspectiveCamera {
  constructor() {
    super(
      FIELD_OF_VIEW_DEG,
      1,
      ORBIT_RADIUS_M - SCENE_RADIUS_M,
      ORBIT_RADIUS_M + SCENE_RADIUS_M,
    );
  }

  applyView(view: CameraView): void {
    this.position.set(0, ORBIT_CENTRE_HEIGHT_M, 0);
    this.rotation.set(-view.pitchRad, 0, view.rollRad);
    this.translateY(ORBIT_RADIUS_M);
    this.rotateX(-Math.PI / 2);

    this.zoom = view.zoom;
    // Measured in viewport heights. Also updates the projection matrix.
    this.setViewOffset(this.aspect, 1, 0, view.shift, this.aspect, 1);
  }
}
