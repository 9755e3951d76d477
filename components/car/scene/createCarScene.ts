import {
  type Material,
  Mesh,
  type Object3D,
  PlaneGeometry,
  Scene,
} from "three";
import {
  type CarMaterials,
  createCarMaterials,
} from "@/components/car/scene/createCarMaterials";
import type { CarAssets } from "@/components/car/scene/loadCarAssets";

// `renderOrder` is explicit because depth sorting changes as the camera orbits.
const PLANES = [
  { name: "ground", widthM: 3.6, lengthM: 6.4, y: 0, z: 0, renderOrder: -1 },
  { name: "beam", widthM: 3.6, lengthM: 2, y: 0.5, z: -2.9, renderOrder: 1 },
  {
    name: "frontGlow",
    widthM: 2.4,
    lengthM: 1.2,
    y: 0.84,
    z: -2.2,
    renderOrder: 1,
  },
  {
    name: "rearGlow",
    widthM: 2.4,
    lengthM: 1.2,
    y: 1.05,
    z: 2.22,
    renderOrder: 1,
  },
] as const;

export interface CarScene {
  root: Scene;
  materials: CarMaterials;
  leftMirror: Object3D;
  rightMirror: Object3D;
  door: Object3D;
  interior: Object3D;
}

/** Each scene owns its nodes and materials, and shares the geometries and textures of `assets`. */
export function createCarScene(assets: CarAssets): CarScene {
  const materials = createCarMaterials(assets.textures);
  const model = assets.model.clone();
  replaceMaterials(model, materials);

  return {
    root: new Scene().add(model, ...createPlanes(materials)),
    materials,
    leftMirror: getNode(model, "mirror_left"),
    rightMirror: getNode(model, "mirror_right"),
    door: getNode(model, "door_front_left"),
    interior: getNode(model, "interior"),
  };
}

function replaceMaterials(model: Object3D, materials: CarMaterials): void {
  const materialsByName: Record<string, Material> = materials;
  const bodyMeshes: Mesh[] = [];
  model.traverse((node) => {
    if (!(node instanceof Mesh)) return;
    const material = materialsByName[node.material.name];
    if (!material) {
      throw new Error(`material "${node.material.name}" has no replacement`);
    }
    node.material = material;
    if (material === materials.body) bodyMeshes.push(node);
  });

  for (const mesh of bodyMeshes) {
    mesh.add(new Mesh(mesh.geometry, materials.clearcoat));
  }
}

function createPlanes(materials: CarMaterials): Mesh[] {
  return PLANES.map(({ name, widthM, lengthM, y, z, renderOrder }) => {
    const plane = new Mesh(new PlaneGeometry(widthM, lengthM), materials[name]);
    plane.rotation.x = -Math.PI / 2;
    plane.position.set(0, y, z);
    plane.renderOrder = renderOrder;
    return plane;
  });
}

function getNode(model: Object3D, name: string): Object3D {
  const node = model.getObjectByName(name);
  if (!node) throw new Error(`model has no node named "${name}"`);
  return node;
}
