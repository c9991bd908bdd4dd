import {
  buildInstallationValues,
  type InstallationFields,
  installationSchema,
  listEquipmentCategories,
} from './installation-form';

const INSTALLATION: InstallationFields = {
  type: 'pv',
  address: 'ul. Polna 4',
  city: 'Łódź',
  installed_on: '2026-05-14',
  warranty_until: '2031-05-14',
  equipment: [{ category: 'panel', name: 'Jinko Tiger Neo', quantity: 14, serial_number: null }],
};

test('an installation passes through the form unchanged', () => {
  expect(installationSchema.parse(buildInstallationValues(INSTALLATION))).toEqual(INSTALLATION);
});

test('reports a warranty that ends before the installation while another field is invalid', () => {
  const values = buildInstallationValues({
    ...INSTALLATION,
    city: '',
    warranty_until: '2026-05-13',
  });

  expect(installationSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ['city'], message: 'required' },
    { path: ['warranty_until'], message: 'endBeforeStart' },
  ]);
});

test('requires at least one device', () => {
  const values = buildInstallationValues({ ...INSTALLATION, equipment: [] });

  expect(installationSchema.safeParse(values).error?.issues).toMatchObject([
    { path: ['equipment'], message: 'required' },
  ]);
});

test('lists the categories of the installation type first', () => {
  expect(listEquipmentCategories('pv').slice(0, 4)).toEqual([
    'panel',
    'inverter',
    'battery',
    'heat_pump',
  ]);
});
