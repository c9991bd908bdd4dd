export const result = {
  saved: 'Saved',
  savedToast: 'Saved to your quotes',
  updated: 'Quote updated',
  editAnswers: 'Change the answers',
  copy: {
    action: 'Calculate as a new quote',
    hint: {
      customer: 'This one is with your adviser and stays as it is. Your answers are filled in.',
      sales: 'Your own version for this lead, filled in from the customer’s quote.',
    },
  },
  co2Avoided: 'You avoid about {{mass}} of CO₂ a year.',
  hero: {
    cost: 'Your cost',
    costAfterSubsidy: 'Your cost after subsidy',
    solarPart: 'Your cost for the solar part',
    installed: 'installed',
    gross: 'Gross {{amount}}',
    subsidy: 'Subsidy {{amount}}',
  },
  individualDesign: {
    title: 'This needs an individual design',
    nextStep: 'Our designer will work out the equipment and its price with you.',
    reason: {
      power_exceeds_catalog: 'The power you need is beyond our standard equipment.',
      north_roof:
        'A north-facing roof gets too little sun for a standard system. Another slope or a ground mount may work.',
      pv_exceeds_50_kwp:
        'A system above 50\u00A0kWp is no longer a micro-installation, so other rules apply.',
      room_exceeds_catalog: 'One of the rooms is too large for our standard equipment.',
      no_matching_outdoor_unit:
        'No single outdoor unit can serve all these rooms. You can also split them between two quotes.',
      catalog_incomplete: 'Our price list lacks a part that this system needs.',
    },
  },
  savings: {
    label: 'You save a year',
    extraCost: 'Extra cost a year',
    onBills: 'on electricity',
  },
  payback: {
    label: 'Payback',
    notApplicable: 'Not applicable',
    noSavings: 'no yearly savings',
    fullyFunded: 'nothing to pay back',
    years_one: '{{years}}\u00A0year',
    years_other: '{{years}}\u00A0years',
    range: 'likely {{years}}',
    openRange: '{{years}} at best',
  },
  advice: {
    title: 'What would improve the payback',
    g12w: 'The G12w tariff would cut your bills by about {{amount}} a year.',
    underfloor: 'Underfloor heating lets the pump use less electricity.',
    solar: 'Solar panels would cover part of its use.',
    smallerBattery:
      'A smaller battery, or one that qualifies for a grant, usually pays back sooner.',
    daytime:
      'Using more electricity in daylight, for hot water or charging a car, raises the savings.',
  },
  balance: {
    title: 'Your balance over time',
    paidBack: 'Paid back in {{year}}',
    description: 'Your balance goes from {{start}} today to {{end}} after {{yearCount}} years.',
  },
  subsidies: {
    title: 'Subsidies',
    none: 'No programme covers this kind of installation at the moment.',
    share: '{{percent}}% of eligible costs',
    cappedShare: '{{percent}}%, capped',
    ended: 'Ended on {{date}}',
    notStarted: 'Starts on {{date}}',
    incomeTier: 'Your income is outside this programme’s limits',
    buildingStandard: 'Only for these houses: {{names}}',
    currentFuel: 'Only when replacing: {{names}}',
    noEligibleEquipment: 'Covers only: {{names}}',
    batteryTooSmall: 'Needs a battery of at least {{minimums}}',
    conjunction: ' and ',
  },
  equipment: {
    title: 'Equipment',
    gross: 'Gross, with VAT',
    discount: 'Discount',
    vatSurcharge: 'VAT surcharge',
    vatSurchargeReason: '23% instead of 8% on the area above {{area}}',
    taxRelief: 'Possible tax relief',
    taxReliefTerms:
      'An estimate: {{percent}}% of up to {{limit}}. Not counted in your cost or payback.',
  },
  heatPump: {
    annualCost: 'Heating cost a year',
    withHeatPump: 'With the heat pump',
    backupHeater: 'Below {{temperature}} outside, the built-in heater helps the pump.',
    noBackupHeater: 'The pump heats the house on its own, even in hard frost.',
    oversized: 'This unit is much stronger than you need, so it will switch on and off more often.',
    fuelUse: {
      higher:
        'Your fuel use is {{percent}}% above what such a house usually needs. Savings follow your figure, but the power does not, so have it checked on site.',
      lower:
        'Your fuel use is {{percent}}% below what such a house usually needs. Savings follow your figure, but the power does not, so have it checked on site.',
    },
    addSolar: 'Add solar for this heat pump',
    addSolarHint: 'See what both cost and save together.',
  },
  pv: {
    title: 'Your energy over a year',
    production: 'Production',
    consumption: 'Consumption',
    monthLabels: ['J', 'F', 'M', 'A', 'M', 'J', 'J', 'A', 'S', 'O', 'N', 'D'],
    chartDescription:
      'By month: you produce {{production}} a year, mostly in summer, and use {{consumption}}.',
    selfSufficiency: 'Self-sufficiency',
    selfSufficiencyHint: 'The share of your use that your own electricity covers',
    selfConsumed: 'Saved by own use',
    depositUsed: 'Net-billing credit used',
    exported: '{{energy}} sold to the grid',
    refund: 'Unused credit refunded',
    suggestedBattery: 'Suggested battery',
  },
  combined: {
    title: 'Heat pump and solar together',
    cost: 'Both, after subsidies',
    savings: 'Both save a year',
    payback: 'Payback of both',
  },
  grantBattery: {
    title: 'The smallest battery with a subsidy',
    terms:
      '{{program}} pays {{subsidy}} towards it, so the battery itself costs {{price}}, installed.',
    choose: 'Choose this battery',
  },
  ac: {
    seasonCost: 'Cost per season',
  },
  heating: {
    underfloorLimit:
      'This house needs more than the 100\u00A0W/m² that a floor can give. Insulate it, or add radiators to the underfloor rooms.',
  },
  rooms: {
    title: 'Room by room',
    load: 'Needs {{power}}',
    output: 'gives {{power}}',
    pipe: '{{length}} of pipe',
  },
  assumptions: {
    title: 'Assumptions',
    building: 'Building',
    replacedHeating: 'Compared with',
    annualHeat: 'Annual heat demand',
    heatPumpElectricity: 'Heat pump electricity',
    householdConsumption: 'Household use a year',
    fromBill: 'From a bill of {{bill}} a month',
    coolingSeason: 'Cooling per season',
    ownPrice: 'Your own price',
    disclaimer:
      'An estimate at our prices of {{date}}, not a binding offer. We confirm the equipment and price after a visit.',
  },
  pricesChanged: {
    title: 'Prices have changed',
    newCost: 'Today this would cost you {{amount}}.',
    sameCost: 'Your cost is the same, but other figures differ.',
    unpriced: 'This system is no longer in our standard range.',
    update: 'Update',
    alsoUpdated: 'Our price list has changed. Saving also brings this quote up to date.',
  },
  energyPrices: {
    open: 'Use my own energy prices',
    title: 'Energy prices',
    explanation:
      'Enter what you pay, with VAT. It changes this quote only. Leave a field empty to use our price.',
    catalogPrice: 'We assume {{price}}.',
    apply: 'Recalculate',
  },
};
