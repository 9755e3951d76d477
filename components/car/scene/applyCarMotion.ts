import { Color, type Material } from "three";
import {
  areIndicatorsOn,
  type CarMotion,
  type CarPose,
  easeProgress,
} from "@/components/car/car-motion";
import type { CarMaterials } from "@/components/car/scene/createCarMaterials";
import type { CarScene } from "@/components/car/scene/createCarScene";

const MIRROR_FOLDED_RAD = 1.15;
const DOOR_OPEN_RAD = -0.68;

const HEADLIGHT_OFF = new Color("#c3ccd8");
const HEADLIGHT_ON = new Color("#ffffff");
const TAILLIGHT_OFF = new Color("#d81a22");
const TAILLIGHT_ON = new Color("#ff3b30");
const INDICATOR_OFF = new Color("#24252a");
const INDICATOR_ON = new Color("#ffab1f");

export function applyCarMotion(scene: CarScene, motion: CarMotion): void {
  applyBodyPose(scene, motion.pose);
  applyLighting(scene.materials, motion);
}

function applyBodyPose(scene: CarScene, pose: CarPose): void {
  const mirrorRad = easeProgress(pose.mirrorFold) * MIRROR_FOLDED_RAD;
  scene.leftMirror.rotation.y = mirrorRad;
  scene.rightMirror.rotation.y = -mirrorRad;
  scene.door.rotation.y = easeProgress(pose.doorSwing) * DOOR_OPEN_RAD;
  scene.interior.visible = pose.doorSwing > 0 || pose.roofFade > 0;
  setOpacity(scene.materials.roof_glass, 1 - easeProgress(pose.roofFade));
}

function applyLighting(materials: CarMaterials, motion: CarMotion): void {
  const lampLevel = easeProgress(motion.pose.lampLevel);
  materials.headlights.color.lerpColors(HEADLIGHT_OFF, HEADLIGHT_ON, lampLevel);
  materials.taillights.color.lerpColors(TAILLIGHT_OFF, TAILLIGHT_ON, lampLevel);
  materials.indicators.color.copy(
    areIndicatorsOn(motion) ? INDICATOR_ON : INDICATOR_OFF,
  );
  setOpacity(materials.frontGlow, lampLevel);
  setOpacity(materials.rearGlow, lampLevel);
  setOpacity(materials.beam, easeProgress(motion.pose.beamLevel));
}

function setOpacity(material: Material, opacity: number): void {
  material.opacity = opacity;
  material.visible = opacity > 0;
}
