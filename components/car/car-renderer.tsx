import { useFrame, useThree } from "@react-three/fiber/native";
import { useLayoutEffect, useRef, useState } from "react";
import {
  type DerivedValue,
  useAnimatedReaction,
  useReducedMotion,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { CameraView } from "@/components/car/camera-view";
import {
  advanceMotion,
  type CarPose,
  createSettledMotion,
  isMotionSettled,
  retargetMotion,
} from "@/components/car/car-motion";
import { applyCarMotion } from "@/components/car/scene/applyCarMotion";
import { CarCamera } from "@/components/car/scene/CarCamera";
import { createCarScene } from "@/components/car/scene/createCarScene";
import type { CarAssets } from "@/components/car/scene/loadCarAssets";
import { PaintColors } from "@/design-system/tokens";
import type { Paint } from "@/domain/vehicles/Vehicle";

/** A positive `useFrame` priority disables fiber's own render call. */
const MANUAL_RENDER_PRIORITY = 1;
/** The native surface resizes asynchronously, so one frame could precede it. */
const RESIZE_FRAME_COUNT = 3;

export interface CarRendererProps {
  assets: CarAssets;
  paint: Paint;
  targetPose: CarPose;
  cameraView: DerivedValue<CameraView>;
  onFirstFrame: () => void;
  onError: () => void;
}

/** Draws the car inside a fiber canvas, and requests frames only while it changes. */
export function CarRenderer({
  assets,
  paint,
  targetPose,
  cameraView,
  onFirstFrame,
  onError,
}: CarRendererProps) {
  const { gl, clock, size, invalidate } = useThree();
  const isMotionReduced = useReducedMotion();
  const [scene] = useState(() => createCarScene(assets));
  const [camera] = useState(() => new CarCamera());
  const motion = useRef(createSettledMotion(targetPose));
  const hasRendered = useRef(false);

  useLayoutEffect(() => {
    motion.current = isMotionReduced
      ? createSettledMotion(targetPose)
      : retargetMotion(motion.current, targetPose);
    // Restarting excludes the idle time from the next frame's delta.
    clock.start();
    invalidate();
  }, [targetPose, isMotionReduced, clock, invalidate]);

  useLayoutEffect(() => {
    scene.materials.body.color.set(PaintColors[paint]);
    invalidate();
  }, [scene, paint, invalidate]);

  useLayoutEffect(() => {
    camera.aspect = size.width / size.height;
    invalidate(RESIZE_FRAME_COUNT);
  }, [camera, size, invalidate]);

  useAnimatedReaction(
    () => cameraView.get(),
    () => scheduleOnRN(invalidate),
  );

  useFrame((_state, deltaSeconds) => {
    motion.current = advanceMotion(motion.current, deltaSeconds * 1000);
    applyCarMotion(scene, motion.current);
    camera.applyView(cameraView.get());

    // No error boundary covers the frame loop, where an exception ends the app.
    try {
      gl.render(scene.root, camera);
    } catch {
      onError();
      return;
    }

    if (!hasRendered.current) onFirstFrame();
    hasRendered.current = true;
    if (!isMotionSettled(motion.current)) invalidate();
  }, MANUAL_RENDER_PRIORITY);

  return null;
}
