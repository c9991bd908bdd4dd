import {
  findCheapest,
  listProducts,
  selectCoveringUnits,
  type UnitSelection,
} from '@/core/catalog/products';
import type { Catalog, UfhProduct } from '@/core/catalog/types';
import { toHundredths } from '@/core/units';

const PIPE_SPACING_CM = 15;
const MAX_LOOP_LENGTH_M = 100;
const MAX_LOOPS_PER_MANIFOLD = 12;

/** Above this a floor would have to be warmer than the 29 °C of EN 1264. */
export const MAX_UNDERFLOOR_OUTPUT_W_PER_M2 = 100;

export function calculatePipeLengthM(areaM2: number): number {
  return Math.ceil(toHundredths(areaM2) / PIPE_SPACING_CM);
}

export function calculateLoopCount(pipeLengthM: number): number {
  return Math.ceil(pipeLengthM / MAX_LOOP_LENGTH_M);
}

function listComponents(
  catalog: Catalog,
  component: UfhProduct['specs']['component'],
): UfhProduct[] {
  return listProducts(catalog, 'ufh').filter(({ specs }) => specs.component === component);
}

export function findUnderfloorMaterial(
  catalog: Catalog,
  component: 'pipe' | 'insulation',
): UfhProduct | undefined {
  return findCheapest(listComponents(catalog, component));
}

function getUsableLoopCount(manifold: UfhProduct): number {
  return Math.min(manifold.specs.loop_count ?? 0, MAX_LOOPS_PER_MANIFOLD);
}

export function selectManifolds(
  catalog: Catalog,
  loopCount: number,
): UnitSelection<UfhProduct> | undefined {
  const manifolds = listComponents(catalog, 'manifold').filter(
    (manifold) => getUsableLoopCount(manifold) > 0,
  );

  return selectCoveringUnits(manifolds, getUsableLoopCount, loopCount);
}
