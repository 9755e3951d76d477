import {
  AdditiveBlending,
  MeshBasicMaterial,
  MeshMatcapMaterial,
  type MeshMatcapMaterialParameters,
  type Texture,
} from "three";
import type { CarTextures } from "@/components/car/scene/loadCarAssets";

const TRANSLUCENT = { transparent: true, depthWrite: false };
const ADDITIVE = { ...TRANSLUCENT, blending: AdditiveBlending };

export type CarMaterials = ReturnType<typeof createCarMaterials>;

export function createCarMaterials(textures: CarTextures) {
  const trim = createMatcap(textures.trim);
  return {
    // Replacements, keyed by the material names in car.glb.
    body: createMatcap(textures.paint),
    glass: createMatcap(textures.glass),
    roof_glass: createMatcap(textures.glass, { transparent: true }),
    trim,
    wheels: trim,
    interior: trim,
    headlights: new MeshBasicMaterial(),
    taillights: new MeshBasicMaterial({ vertexColors: true }),
    indicators: new MeshBasicMaterial(),

    // Materials of the meshes that the scene adds.
    clearcoat: createMatcap(textures.clearcoat, ADDITIVE),
    ground: new MeshBasicMaterial({ map: textures.ground, ...TRANSLUCENT }),
    beam: new MeshBasicMaterial({ map: textures.beam, ...ADDITIVE }),
    frontGlow: new MeshBasicMaterial({ map: textures.frontGlow, ...ADDITIVE }),
    rearGlow: new MeshBasicMaterial({ map: textures.rearGlow, ...ADDITIVE }),
  };
}

function createMatcap(
  matcap: Texture,
  parameters?: MeshMatcapMaterialParameters,
) {
  return new MeshMatcapMaterial({ matcap, vertexColors: true, ...parameters });
}
