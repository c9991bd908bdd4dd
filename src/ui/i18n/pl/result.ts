export const result = {
  saved: 'Zapisano',
  savedToast: 'Wycena zapisana',
  updated: 'Wycena zaktualizowana',
  editAnswers: 'Zmień odpowiedzi',
  copy: {
    action: 'Przelicz jako nową wycenę',
    hint: {
      customer: 'Ta jest u doradcy i zostaje bez zmian. Twoje odpowiedzi przeniesiemy.',
      sales: 'Twoja wersja dla tego kontaktu, z odpowiedziami klienta.',
    },
  },
  co2Avoided: 'Emisja CO₂ spadnie o około {{mass}} rocznie.',
  hero: {
    cost: 'Twój koszt',
    costAfterSubsidy: 'Twój koszt po dotacji',
    solarPart: 'Koszt samej fotowoltaiki',
    installed: 'z montażem',
    gross: 'Cena {{amount}}',
    subsidy: 'Dotacja {{amount}}',
  },
  individualDesign: {
    title: 'Potrzebny jest indywidualny projekt',
    nextStep: 'Nasz projektant dobierze z Tobą urządzenia i przygotuje cenę.',
    reason: {
      power_exceeds_catalog: 'Potrzebna moc przekracza możliwości standardowych urządzeń.',
      north_roof:
        'Dach od północy ma za mało słońca na standardową instalację. Może sprawdzić się inna połać albo montaż na gruncie.',
      pv_exceeds_50_kwp:
        'Instalacja powyżej 50\u00A0kWp nie jest już mikroinstalacją, więc podlega innym zasadom.',
      room_exceeds_catalog: 'Jedno z pomieszczeń jest za duże na standardowe urządzenia.',
      no_matching_outdoor_unit:
        'Żadna jednostka zewnętrzna nie obsłuży wszystkich tych pomieszczeń. Możesz też podzielić je na dwie wyceny.',
      catalog_incomplete: 'W naszym cenniku brakuje elementu potrzebnego do tej instalacji.',
    },
  },
  savings: {
    label: 'Oszczędzasz rocznie',
    extraCost: 'Rocznie dopłacasz',
    onBills: 'na rachunkach za prąd',
  },
  payback: {
    label: 'Zwrot inwestycji',
    notApplicable: 'Nie dotyczy',
    noSavings: 'brak rocznych oszczędności',
    fullyFunded: 'nie masz czego spłacać',
    years_one: '{{years}}\u00A0rok',
    years_few: '{{years}}\u00A0lata',
    years_many: '{{years}}\u00A0lat',
    years_other: '{{years}}\u00A0roku',
    range: 'zwykle {{years}}',
    openRange: 'w najlepszym razie {{years}}',
  },
  advice: {
    title: 'Co przyspieszy zwrot',
    g12w: 'Taryfa G12w obniżyłaby rachunki o około {{amount}} rocznie.',
    underfloor: 'Z podłogówką pompa zużywa mniej prądu.',
    solar: 'Część zużycia pompy pokryłaby fotowoltaika.',
    smallerBattery:
      'Mniejszy magazyn albo taki, który dostanie dotację, zwykle zwraca się szybciej.',
    daytime: 'Oszczędzisz więcej, zużywając prąd w dzień, np. na grzanie wody lub ładowanie auta.',
  },
  balance: {
    title: 'Twój bilans w czasie',
    paidBack: 'Zwrot w {{year}} r.',
    description: 'Bilans zmienia się z {{start}} dziś na {{end}} po {{yearCount}} latach.',
  },
  subsidies: {
    title: 'Dotacje',
    none: 'Obecnie żaden program nie obejmuje takiej instalacji.',
    share: '{{percent}}% kosztów kwalifikowanych',
    cappedShare: '{{percent}}%, osiągnięty limit',
    ended: 'Zakończony {{date}}',
    notStarted: 'Rusza {{date}}',
    incomeTier: 'Twój dochód nie mieści się w progach programu',
    buildingStandard: 'Tylko dla domu w standardzie: {{names}}',
    currentFuel: 'Tylko gdy wymieniasz: {{names}}',
    noEligibleEquipment: 'Dotacja tylko na: {{names}}',
    batteryTooSmall: 'Wymaga magazynu co najmniej {{minimums}}',
    conjunction: ' i ',
  },
  equipment: {
    title: 'Urządzenia',
    gross: 'Razem z VAT',
    discount: 'Rabat',
    vatSurcharge: 'Dopłata VAT',
    vatSurchargeReason: '23% zamiast 8% za powierzchnię ponad {{area}}',
    taxRelief: 'Możliwa ulga podatkowa',
    taxReliefTerms:
      'Szacunek: {{percent}}% z kwoty do {{limit}}. Nie wliczamy jej do kosztu ani zwrotu.',
  },
  heatPump: {
    annualCost: 'Roczny koszt ogrzewania',
    withHeatPump: 'Z pompą ciepła',
    backupHeater: 'Poniżej {{temperature}} na zewnątrz pompę wspiera wbudowana grzałka.',
    noBackupHeater: 'Pompa ogrzeje dom sama, nawet w duży mróz.',
    oversized:
      'To urządzenie jest znacznie mocniejsze, niż potrzebujesz, więc będzie częściej się włączać i wyłączać.',
    fuelUse: {
      higher:
        'Twoje zużycie opału jest o {{percent}}% wyższe od typowego dla takiego domu. Wpływa na oszczędności, ale nie na moc, więc warto sprawdzić ją na miejscu.',
      lower:
        'Twoje zużycie opału jest o {{percent}}% niższe od typowego dla takiego domu. Wpływa na oszczędności, ale nie na moc, więc warto sprawdzić ją na miejscu.',
    },
    addSolar: 'Dodaj fotowoltaikę',
    addSolarHint: 'Sprawdź łączny koszt i oszczędności.',
  },
  pv: {
    title: 'Twoja energia w ciągu roku',
    production: 'Produkcja',
    consumption: 'Zużycie',
    monthLabels: ['I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX', 'X', 'XI', 'XII'],
    chartDescription:
      'Według miesięcy: produkujesz {{production}} rocznie, głównie latem, a zużywasz {{consumption}}.',
    selfSufficiency: 'Samowystarczalność',
    selfSufficiencyHint: 'Taką część zużycia pokrywa własny prąd',
    selfConsumed: 'Oszczędność z autokonsumpcji',
    depositUsed: 'Rozliczenie nadwyżek',
    exported: '{{energy}} oddane do sieci',
    refund: 'Zwrot z depozytu',
    suggestedBattery: 'Sugerowany magazyn',
  },
  combined: {
    title: 'Pompa i fotowoltaika razem',
    cost: 'Razem po dotacjach',
    savings: 'Łączna oszczędność roczna',
    payback: 'Zwrot całości',
  },
  grantBattery: {
    title: 'Najmniejszy magazyn z dotacją',
    terms:
      'Program {{program}} dopłaci {{subsidy}}, więc sam magazyn z montażem kosztuje {{price}}.',
    choose: 'Wybierz ten magazyn',
  },
  ac: {
    seasonCost: 'Koszt sezonu',
  },
  heating: {
    underfloorLimit:
      'Ten dom potrzebuje więcej niż 100\u00A0W/m², które może oddać podłoga. Ociepl go albo dodaj grzejniki w pomieszczeniach z podłogówką.',
  },
  rooms: {
    title: 'Pomieszczenia',
    load: 'Potrzeba {{power}}',
    output: 'moc {{power}}',
    pipe: '{{length}} rury',
  },
  assumptions: {
    title: 'Założenia',
    building: 'Budynek',
    replacedHeating: 'Obecne ogrzewanie',
    annualHeat: 'Ciepło w ciągu roku',
    heatPumpElectricity: 'Prąd dla pompy',
    householdConsumption: 'Roczne zużycie domu',
    fromBill: 'Z rachunku {{bill}} miesięcznie',
    coolingSeason: 'Chłodzenie w sezonie',
    ownPrice: 'Twoja cena',
    disclaimer:
      'To szacunek według cennika z {{date}}, a nie oferta handlowa. Dobór i cenę potwierdzimy po wizycie.',
  },
  pricesChanged: {
    title: 'Ceny się zmieniły',
    newCost: 'Dziś Twój koszt to {{amount}}.',
    sameCost: 'Twój koszt jest ten sam, ale inne kwoty się różnią.',
    unpriced: 'Tej instalacji nie ma już w standardowej ofercie.',
    update: 'Aktualizuj',
    alsoUpdated: 'Nasz cennik się zmienił. Zapis zaktualizuje też ceny w tej wycenie.',
  },
  energyPrices: {
    open: 'Wpisz własne ceny energii',
    title: 'Ceny energii',
    explanation:
      'Wpisz, ile płacisz z VAT. Zmiana dotyczy tylko tej wyceny. Jeśli zostawisz pole puste, przyjmiemy cenę typową.',
    catalogPrice: 'Przyjmujemy {{price}}.',
    apply: 'Przelicz',
  },
};
