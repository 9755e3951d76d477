import { Asset } from "expo-asset";
import {
  type Object3D,
  SRGBColorSpace,
  type Texture,
  TextureLoader,
} from "three";
import { GLTFLoader } from "three/examples/jsm/loaders/GLTFLoader.js";
import beamId from "@/assets/car/model/beam.png";
import modelId from "@/assets/car/model/car.glb";
import frontGlowId from "@/assets/car/model/glow-front.png";
import rearGlowId from "@/assets/car/model/glow-rear.png";
import groundId from "@/assets/car/model/ground.png";
import clearcoatId from "@/assets/car/model/matcap-top-clearcoat.png";
import glassId from "@/assets/car/model/matcap-top-glass.png";
import paintId from "@/assets/car/model/matcap-top-paint.png";
import trimId from "@/assets/car/model/matcap-trim.png";

const TEXTURE_IDS = {
  paint: paintId,
  clearcoat: clearcoatId,
  glass: glassId,
  trim: trimId,
  ground: groundId,
  beam: beamId,
  frontGlow: frontGlowId,
  rearGlow: rearGlowId,
};

export type CarTextures = Record<keyof typeof TEXTURE_IDS, Texture>;

export interface CarAssets {
  model: Object3D;
  textures: CarTextures;
}

/** Import `@react-three/fiber/native` first: it patches three's loaders to read local files. */
export async function loadCarAssets(): Promise<CarAssets> {
  const [model, textures] = await Promise.all([loadModel(), loadTextures()]);
  return { model, textures };
}

async function loadModel(): Promise<Object3D> {
  const gltf = await new GLTFLoader().loadAsync(await resolveUri(modelId));
  return gltf.scene;
}

async function loadTextures(): Promise<CarTextures> {
  const entries = Object.entries(TEXTURE_IDS).map(async ([name, assetId]) => {
    const texture = await new TextureLoader().loadAsync(
      await resolveUri(assetId),
    );
    texture.colorSpace = SRGBColorSpace;
    return [name, texture];
  });
  return Object.fromEntries(await Promise.all(entries));
}

async function resolveUri(assetId: number): Promise<string> {
  // In an Android release build, `fromModule` marks an image as downloaded with
  // a drawable name as its `localUri`. A new Asset copies it to a file for expo-gl.
  const { name, type, hash, uri } = Asset.fromModule(assetId);
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
  return asset.localUri ?? asset.uri;
}
