import { readFileSync } from "node:fs";
import { Group, Mesh, Texture } from "three";
import { GLTFLoader } from "three/examples/jsm/loaders/GLTFLoader.js";
import { describe, expect, it } from "vitest";
import { type CarPose, createSettledMotion } from "@/components/car/car-motion";
import { applyCarMotion } from "@/components/car/scene/applyCarMotion";
import { createCarScene } from "@/components/car/scene/createCarScene";

const modelBytes = new Uint8Array(readFileSync("assets/car/model/car.glb"));
const { scene: model } = await new GLTFLoader().parseAsync(
  modelBytes.buffer,
  "",
);
const texture = new Texture();
const textures = {
  paint: texture,
  clearcoat: texture,
  glass: texture,
  trim: texture,
  ground: texture,
  beam: texture,
  frontGlow: texture,
  rearGlow: texture,
};

function createPosedScene(change: Partial<CarPose>) {
  const scene = createCarScene({ model, textures });
  const pose = {
    mirrorFold: 0,
    doorSwing: 0,
    roofFade: 0,
    lampLevel: 0,
    beamLevel: 0,
    ...change,
  };
  applyCarMotion(scene, createSettledMotion(pose));
  return scene;
}

describe("createCarScene", () => {
  it("replaces every material of the model", () => {
    const { root, materials } = createCarScene({ model, textures });

    const usedMaterials = new Set();
    root.traverse((node) => {
      if (node instanceof Mesh) usedMaterials.add(node.material);
    });

    expect(usedMaterials).toEqual(new Set(Object.values(materials)));
  });

  it("leaves the shared model unposed for the next scene", () => {
    createPosedScene({ doorSwing: 1 });

    const { door } = createCarScene({ model, textures });

    expect(door.rotation.y).toBeCloseTo(0);
  });

  it("names a missing node", () => {
    expect(() => createCarScene({ model: new Group(), textures })).toThrow(
      'model has no node named "mirror_left"',
    );
  });
});

describe("applyCarMotion", () => {
  it("folds the mirrors symmetrically", () => {
    const { leftMirror, rightMirror } = createPosedScene({ mirrorFold: 1 });

    expect([leftMirror.rotation.y, rightMirror.rotation.y]).toEqual([
      1.15, -1.15,
    ]);
  });

  it("hides the interior of a closed car", () => {
    expect(createPosedScene({}).interior.visible).toBe(false);
  });

  it.each([{ doorSwing: 0.1 }, { roofFade: 0.1 }])(
    "shows the interior at %o",
    (pose) => {
      expect(createPosedScene(pose).interior.visible).toBe(true);
    },
  );

  it("skips the beams while the lights are off", () => {
    expect(createPosedScene({}).materials.beam.visible).toBe(false);
  });
});
