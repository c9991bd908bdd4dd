import { selectTanks } from '@/core/building/hot-water';
import { sumRoomAreaM2 } from '@/core/building/rooms';
import {
  calculateHeatLoadW,
  HEAT_FACTOR_W_PER_M2,
  isExistingHouse,
} from '@/core/building/standards';
import { findLabor, listProducts } from '@/core/catalog/products';
import type { Catalog } from '@/core/catalog/types';
import { selectRadiators, type RadiatorSelection } from '@/core/heating/radiators';
import {
  calculateLoopCount,
  calculatePipeLengthM,
  findUnderfloorMaterial,
  MAX_UNDERFLOOR_OUTPUT_W_PER_M2,
  selectManifolds,
} from '@/core/heating/underfloor';
import { sumBy } from '@/core/math';
import { priceLines, type LineRequest } from '@/core/pricing/lines';
import { buildIndividualDesign, buildPricedResult } from '@/core/quotes/result';
import type {
  HeatingDetails,
  HeatingInputs,
  HeatingRoom,
  HeatingSnapshot,
  QuoteContext,
} from '@/core/quotes/types';

// A room beyond either limit is a hall, which the per-room rules do not describe.
const MAX_ROOM_AREA_M2 = 500;
const MAX_RADIATORS_PER_ROOM = 12;

type RoomPlan = HeatingRoom & {
  loadW: number;
  pipeLengthM?: number;
  loopCount?: number;
  radiators?: RadiatorSelection;
};

function planRooms(inputs: HeatingInputs, catalog: Catalog): RoomPlan[] {
  const radiators = listProducts(catalog, 'radiator');

  return inputs.rooms.map((room) => {
    const loadW = calculateHeatLoadW(room.area_m2, inputs.building_standard);
    if (room.emitter === 'radiators') {
      return {
        ...room,
        loadW,
        radiators: selectRadiators(radiators, loadW, inputs.water_temperature_c),
      };
    }

    const pipeLengthM = calculatePipeLengthM(room.area_m2);
    return { ...room, loadW, pipeLengthM, loopCount: calculateLoopCount(pipeLengthM) };
  });
}

function isOversizedRoom(room: RoomPlan): boolean {
  return (
    room.area_m2 > MAX_ROOM_AREA_M2 || (room.radiators?.quantity ?? 0) > MAX_RADIATORS_PER_ROOM
  );
}

function listRadiatorLines(plans: readonly RoomPlan[], catalog: Catalog): LineRequest[] {
  const rooms = plans.filter((room) => room.emitter === 'radiators');
  if (rooms.length === 0) {
    return [];
  }

  return [
    ...rooms.map(({ name, radiators }) => radiators && { ...radiators, roomName: name }),
    {
      product: findLabor(catalog, 'radiator_installation'),
      quantity: sumBy(rooms, (room) => room.radiators?.quantity ?? 0),
    },
  ];
}

function listUnderfloorLines(
  plans: readonly RoomPlan[],
  manifolds: LineRequest,
  catalog: Catalog,
): LineRequest[] {
  const rooms = plans.filter((room) => room.emitter === 'underfloor');
  if (rooms.length === 0) {
    return [];
  }

  const areaM2 = sumRoomAreaM2(rooms);
  return [
    {
      product: findUnderfloorMaterial(catalog, 'pipe'),
      quantity: sumBy(rooms, (room) => room.pipeLengthM ?? 0),
    },
    { product: findUnderfloorMaterial(catalog, 'insulation'), quantity: areaM2 },
    manifolds,
    { product: findLabor(catalog, 'underfloor_installation'), quantity: areaM2 },
  ];
}

function describeRoom(room: RoomPlan, inputs: HeatingInputs): HeatingDetails['rooms'][number] {
  const loadWPerM2 = HEAT_FACTOR_W_PER_M2[inputs.building_standard];

  return {
    name: room.name,
    emitter: room.emitter,
    load_w: room.loadW,
    pipe_length_m: room.pipeLengthM ?? null,
    loop_count: room.loopCount ?? null,
    radiator_count: room.radiators?.quantity ?? null,
    radiator_output_w: room.radiators?.outputW ?? null,
    exceeds_underfloor_limit:
      room.emitter === 'underfloor' && loadWPerM2 > MAX_UNDERFLOOR_OUTPUT_W_PER_M2,
  };
}

export function calculateHeatingQuote(
  inputs: HeatingInputs,
  context: QuoteContext,
): HeatingSnapshot {
  const { catalog } = context;
  const request = { type: 'heating', inputs } as const;

  const rooms = planRooms(inputs, catalog);
  const sizeW = sumBy(rooms, (room) => room.loadW);
  if (rooms.some(isOversizedRoom)) {
    return { ...request, ...buildIndividualDesign('room_exceeds_catalog', sizeW, context) };
  }

  const loopCount = sumBy(rooms, (room) => room.loopCount ?? 0);
  const manifolds = loopCount > 0 ? selectManifolds(catalog, loopCount) : undefined;
  const hasHotWater = inputs.hot_water_user_count > 0;
  const tanks = hasHotWater ? selectTanks(catalog, inputs.hot_water_user_count) : undefined;
  const tankInstallation = { product: findLabor(catalog, 'tank_installation'), quantity: 1 };

  const lines = priceLines([
    ...listRadiatorLines(rooms, catalog),
    ...listUnderfloorLines(rooms, manifolds, catalog),
    ...(hasHotWater ? [tanks, tankInstallation] : []),
  ]);
  if (!lines) {
    return { ...request, ...buildIndividualDesign('catalog_incomplete', sizeW, context) };
  }

  const result = buildPricedResult(
    {
      type: 'heating',
      sizeW,
      lines,
      floorAreaM2: sumRoomAreaM2(rooms),
      applicant: { buildingStandard: inputs.building_standard },
      hasTaxRelief: isExistingHouse(inputs.building_standard),
    },
    context,
  );

  return {
    ...request,
    ...result,
    details: {
      rooms: rooms.map((room) => describeRoom(room, inputs)),
      manifold_count: manifolds?.quantity ?? 0,
      tank_volume_l: tanks ? tanks.quantity * tanks.product.specs.volume_l : null,
    },
  };
}
