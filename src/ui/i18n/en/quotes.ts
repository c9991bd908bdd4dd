export const quotes = {
  getQuote: 'Get a quote',
  unpriced: 'On request',
  list: {
    title: 'Quotes',
    recent: 'Recent quotes',
    new: 'New quote',
    start: 'Start a calculator',
    emptyTitle: 'No quotes yet',
    emptyMessage: 'Answer a few questions and see your cost after subsidies. It works offline too.',
  },
  delete: {
    action: 'Delete quote',
    title: 'Delete this quote?',
    message: 'You will not be able to restore it.',
    done: 'Quote deleted',
  },
  type: {
    heat_pump: {
      name: 'Heat pump',
      tagline: 'Power and unit',
      resultTitle: 'Your heat pump',
    },
    pv: {
      name: 'Solar',
      tagline: 'Panels and storage',
      resultTitle: 'Your solar system',
    },
    ac: {
      name: 'Air conditioning',
      tagline: 'Split and multi-split',
      resultTitle: 'Your air conditioning',
    },
    heating: {
      name: 'Heating',
      tagline: 'Floor and radiators',
      resultTitle: 'Your heating',
    },
  },
  standard: {
    passive: {
      name: 'Passive',
      description: 'Barely needs heating',
    },
    new_build: {
      name: 'New build',
      description: 'Built to current rules',
    },
    modernised: {
      name: 'Modernised',
      description: 'Older, now insulated',
    },
    old: {
      name: 'Old',
      description: 'Little or no insulation',
    },
  },
  fuel: {
    old_coal: {
      name: 'Old coal boiler',
      comparison: 'compared with coal',
    },
    modern_coal: {
      name: 'Modern coal boiler',
      comparison: 'compared with coal',
    },
    old_wood: {
      name: 'Old wood boiler',
      comparison: 'compared with wood',
    },
    pellet: {
      name: 'Pellet',
      comparison: 'compared with pellet',
    },
    natural_gas: {
      name: 'Natural gas',
      comparison: 'compared with gas',
    },
    lpg: {
      name: 'LPG',
      comparison: 'compared with LPG',
    },
    heating_oil: {
      name: 'Heating oil',
      comparison: 'compared with oil',
    },
    district_heat: {
      name: 'District heat',
      comparison: 'compared with district heat',
    },
    electric: {
      name: 'Electric heating',
      comparison: 'compared with electric heating',
    },
  },
  tradeUnit: {
    t: 't',
    m3: 'm³',
    kwh: 'kWh',
    l: 'l',
    gj: 'GJ',
  },
  emitter: {
    radiators: 'Radiators',
    underfloor: 'Underfloor',
  },
  tariff: {
    g11: 'G11, one price',
    g12w: 'G12w, off-peak',
  },
  incomeTier: {
    basic: 'Basic level',
    raised: 'Raised level',
    highest: 'Highest level',
    above_limits: 'Above these limits',
  },
  zone: 'Zone {{zone}}',
  orientation: {
    north: {
      name: 'North',
      symbol: 'N',
    },
    east: {
      name: 'East',
      symbol: 'E',
    },
    south_east: {
      name: 'South-east',
      symbol: 'SE',
    },
    south: {
      name: 'South',
      symbol: 'S',
    },
    south_west: {
      name: 'South-west',
      symbol: 'SW',
    },
    west: {
      name: 'West',
      symbol: 'W',
    },
  },
  acSystem: {
    split: 'Split',
    multi_split: 'Multi-split',
  },
  category: {
    heat_pump: 'Heat pump',
    panel: 'Solar panel',
    inverter: 'Inverter',
    battery: 'Battery',
    ac_indoor: 'Indoor unit',
    ac_outdoor: 'Outdoor unit',
    radiator: 'Radiator',
    ufh: 'Underfloor heating',
    tank: 'Hot water tank',
    labor: 'Installation work',
  },
  ufhComponent: {
    pipe: 'Underfloor pipe',
    insulation: 'Floor insulation',
    manifold: 'Manifold',
  },
  laborTask: {
    heat_pump_installation: 'Heat pump installation',
    pv_installation: 'Wiring and grid connection',
    panel_mounting: 'Panel mounting',
    battery_installation: 'Battery installation',
    split_installation: 'Split installation',
    multi_split_installation: 'Multi-split installation',
    radiator_installation: 'Radiator installation',
    underfloor_installation: 'Underfloor installation',
    tank_installation: 'Tank installation',
  },
  energyPrice: {
    g11_pln_per_kwh: {
      name: 'Electricity, G11',
      unit: 'zł/kWh',
    },
    g11_energy_pln_per_kwh: {
      name: 'Energy part of G11',
      unit: 'zł/kWh',
    },
    g12w_peak_pln_per_kwh: {
      name: 'G12w, peak',
      unit: 'zł/kWh',
    },
    g12w_off_peak_pln_per_kwh: {
      name: 'G12w, off-peak',
      unit: 'zł/kWh',
    },
    fixed_charge_pln_per_month: {
      name: 'Fixed charges',
      unit: 'zł/month',
    },
    export_pln_per_kwh: {
      name: 'Electricity sold',
      unit: 'zł/kWh',
    },
    coal_pln_per_t: {
      name: 'Coal',
      unit: 'zł/t',
    },
    wood_pln_per_m3: {
      name: 'Firewood',
      unit: 'zł/m³',
    },
    pellet_pln_per_t: {
      name: 'Pellet',
      unit: 'zł/t',
    },
    natural_gas_pln_per_kwh: {
      name: 'Natural gas',
      unit: 'zł/kWh',
    },
    lpg_pln_per_l: {
      name: 'LPG',
      unit: 'zł/l',
    },
    heating_oil_pln_per_l: {
      name: 'Heating oil',
      unit: 'zł/l',
    },
    district_heat_pln_per_gj: {
      name: 'District heat',
      unit: 'zł/GJ',
    },
  },
  panelCount_one: '{{count}}\u00A0panel',
  panelCount_other: '{{count}}\u00A0panels',
  roomCount_one: '{{count}}\u00A0room',
  roomCount_other: '{{count}}\u00A0rooms',
  loopCount_one: '{{count}}\u00A0loop',
  loopCount_other: '{{count}}\u00A0loops',
  radiatorCount_one: '{{count}}\u00A0radiator',
  radiatorCount_other: '{{count}}\u00A0radiators',
};
