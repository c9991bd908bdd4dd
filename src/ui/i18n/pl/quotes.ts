export const quotes = {
  getQuote: 'Sprawdź koszt',
  unpriced: 'Na zapytanie',
  list: {
    title: 'Wyceny',
    recent: 'Ostatnie wyceny',
    new: 'Nowa wycena',
    start: 'Otwórz kalkulator',
    emptyTitle: 'Nie masz jeszcze wycen',
    emptyMessage: 'Odpowiedz na kilka pytań i poznaj koszt po dotacjach. Działa też bez internetu.',
  },
  delete: {
    action: 'Usuń wycenę',
    title: 'Usunąć tę wycenę?',
    message: 'Nie da się jej później przywrócić.',
    done: 'Wycena usunięta',
  },
  type: {
    heat_pump: {
      name: 'Pompa ciepła',
      tagline: 'Moc i urządzenie',
      resultTitle: 'Twoja pompa ciepła',
    },
    pv: {
      name: 'Fotowoltaika',
      tagline: 'Panele i magazyn',
      resultTitle: 'Twoja fotowoltaika',
    },
    ac: {
      name: 'Klimatyzacja',
      tagline: 'Split i multisplit',
      resultTitle: 'Twoja klimatyzacja',
    },
    heating: {
      name: 'Ogrzewanie',
      tagline: 'Podłoga i grzejniki',
      resultTitle: 'Twoje ogrzewanie',
    },
  },
  standard: {
    passive: {
      name: 'Pasywny',
      description: 'Prawie bez strat',
    },
    new_build: {
      name: 'Nowy',
      description: 'Wg obecnych norm',
    },
    modernised: {
      name: 'Ocieplony',
      description: 'Po modernizacji',
    },
    old: {
      name: 'Stary',
      description: 'Bez ocieplenia',
    },
  },
  fuel: {
    old_coal: {
      name: 'Stary kocioł na węgiel',
      comparison: 'w porównaniu z węglem',
    },
    modern_coal: {
      name: 'Nowy kocioł na węgiel',
      comparison: 'w porównaniu z węglem',
    },
    old_wood: {
      name: 'Stary kocioł na drewno',
      comparison: 'w porównaniu z drewnem',
    },
    pellet: {
      name: 'Pellet',
      comparison: 'w porównaniu z pelletem',
    },
    natural_gas: {
      name: 'Gaz ziemny',
      comparison: 'w porównaniu z gazem',
    },
    lpg: {
      name: 'Gaz płynny',
      comparison: 'w porównaniu z gazem płynnym',
    },
    heating_oil: {
      name: 'Olej opałowy',
      comparison: 'w porównaniu z olejem',
    },
    district_heat: {
      name: 'Ciepło sieciowe',
      comparison: 'w porównaniu z ciepłem sieciowym',
    },
    electric: {
      name: 'Prąd',
      comparison: 'w porównaniu z ogrzewaniem elektrycznym',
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
    radiators: 'Grzejniki',
    underfloor: 'Podłogówka',
  },
  tariff: {
    g11: 'G11, stała cena',
    g12w: 'G12w, dwie strefy',
  },
  incomeTier: {
    basic: 'Poziom podstawowy',
    raised: 'Poziom podwyższony',
    highest: 'Poziom najwyższy',
    above_limits: 'Powyżej tych progów',
  },
  zone: 'Strefa {{zone}}',
  orientation: {
    north: {
      name: 'Północ',
      symbol: 'N',
    },
    east: {
      name: 'Wschód',
      symbol: 'E',
    },
    south_east: {
      name: 'Południowy wschód',
      symbol: 'SE',
    },
    south: {
      name: 'Południe',
      symbol: 'S',
    },
    south_west: {
      name: 'Południowy zachód',
      symbol: 'SW',
    },
    west: {
      name: 'Zachód',
      symbol: 'W',
    },
  },
  acSystem: {
    split: 'Split',
    multi_split: 'Multisplit',
  },
  category: {
    heat_pump: 'Pompa ciepła',
    panel: 'Panel PV',
    inverter: 'Falownik',
    battery: 'Magazyn energii',
    ac_indoor: 'Jednostka wewnętrzna',
    ac_outdoor: 'Jednostka zewnętrzna',
    radiator: 'Grzejnik',
    ufh: 'Ogrzewanie podłogowe',
    tank: 'Zasobnik ciepłej wody',
    labor: 'Montaż',
  },
  ufhComponent: {
    pipe: 'Rura podłogowa',
    insulation: 'Izolacja podłogi',
    manifold: 'Rozdzielacz',
  },
  laborTask: {
    heat_pump_installation: 'Montaż pompy ciepła',
    pv_installation: 'Okablowanie i podłączenie',
    panel_mounting: 'Montaż paneli',
    battery_installation: 'Montaż magazynu energii',
    split_installation: 'Montaż klimatyzatora',
    multi_split_installation: 'Montaż multisplitu',
    radiator_installation: 'Montaż grzejników',
    underfloor_installation: 'Montaż podłogówki',
    tank_installation: 'Montaż zasobnika',
  },
  energyPrice: {
    g11_pln_per_kwh: {
      name: 'Prąd, G11',
      unit: 'zł/kWh',
    },
    g11_energy_pln_per_kwh: {
      name: 'Sama energia w G11',
      unit: 'zł/kWh',
    },
    g12w_peak_pln_per_kwh: {
      name: 'G12w, szczyt',
      unit: 'zł/kWh',
    },
    g12w_off_peak_pln_per_kwh: {
      name: 'G12w, poza szczytem',
      unit: 'zł/kWh',
    },
    fixed_charge_pln_per_month: {
      name: 'Opłaty stałe',
      unit: 'zł/mies.',
    },
    export_pln_per_kwh: {
      name: 'Prąd oddany do sieci',
      unit: 'zł/kWh',
    },
    coal_pln_per_t: {
      name: 'Węgiel',
      unit: 'zł/t',
    },
    wood_pln_per_m3: {
      name: 'Drewno',
      unit: 'zł/m³',
    },
    pellet_pln_per_t: {
      name: 'Pellet',
      unit: 'zł/t',
    },
    natural_gas_pln_per_kwh: {
      name: 'Gaz ziemny',
      unit: 'zł/kWh',
    },
    lpg_pln_per_l: {
      name: 'Gaz płynny',
      unit: 'zł/l',
    },
    heating_oil_pln_per_l: {
      name: 'Olej opałowy',
      unit: 'zł/l',
    },
    district_heat_pln_per_gj: {
      name: 'Ciepło sieciowe',
      unit: 'zł/GJ',
    },
  },
  panelCount_one: '{{count}}\u00A0panel',
  panelCount_few: '{{count}}\u00A0panele',
  panelCount_many: '{{count}}\u00A0paneli',
  panelCount_other: '{{count}}\u00A0panelu',
  roomCount_one: '{{count}}\u00A0pomieszczenie',
  roomCount_few: '{{count}}\u00A0pomieszczenia',
  roomCount_many: '{{count}}\u00A0pomieszczeń',
  roomCount_other: '{{count}}\u00A0pomieszczenia',
  loopCount_one: '{{count}}\u00A0pętla',
  loopCount_few: '{{count}}\u00A0pętle',
  loopCount_many: '{{count}}\u00A0pętli',
  loopCount_other: '{{count}}\u00A0pętli',
  radiatorCount_one: '{{count}}\u00A0grzejnik',
  radiatorCount_few: '{{count}}\u00A0grzejniki',
  radiatorCount_many: '{{count}}\u00A0grzejników',
  radiatorCount_other: '{{count}}\u00A0grzejnika',
};
