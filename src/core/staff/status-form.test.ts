import {
  addRecentTechnician,
  buildStatusSchema,
  buildStatusValues,
  listTargetStatuses,
} from './status-form';

const VALUES = {
  status: 'scheduled',
  technician_name: 'Piotr Lis',
  visit_date: '2099-07-12',
  visit_time: '09:00',
  note: '',
};

test.each([
  ['new', ['assigned', 'scheduled', 'in_progress', 'resolved', 'closed']],
  ['scheduled', ['scheduled', 'in_progress', 'resolved', 'closed']],
  ['resolved', ['closed']],
  ['closed', []],
] as const)('a %s ticket can become %j', (status, expected) => {
  expect(listTargetStatuses(status)).toEqual(expected);
});

test('proposes the next status and a visit on the next Warsaw day', () => {
  const ticket = { status: 'assigned', technician_name: null, scheduled_at: null } as const;

  const values = buildStatusValues(ticket, new Date('2027-01-10T23:30:00Z'));

  expect(values).toMatchObject({
    status: 'scheduled',
    visit_date: '2027-01-12',
    visit_time: '09:00',
  });
});

test('starts from the booked visit in Warsaw time', () => {
  const ticket = {
    status: 'scheduled',
    technician_name: null,
    scheduled_at: '2027-07-12T12:30:00Z',
  } as const;

  expect(buildStatusValues(ticket, new Date())).toMatchObject({
    visit_date: '2027-07-12',
    visit_time: '14:30',
  });
});

test('sends the visit as an instant with the technician', () => {
  expect(buildStatusSchema('new', '').parse(VALUES)).toEqual({
    status: 'scheduled',
    note: null,
    technician_name: 'Piotr Lis',
    scheduled_at: '2099-07-12T07:00:00.000Z',
  });
});

test('omits a technician that was not edited', () => {
  expect(buildStatusSchema('new', 'Piotr Lis').parse(VALUES)).not.toHaveProperty('technician_name');
});

test('clears a technician whose name was erased', () => {
  const change = buildStatusSchema('new', 'Piotr Lis').parse({ ...VALUES, technician_name: ' ' });

  expect(change.technician_name).toBeNull();
});

test('refuses a visit in the past', () => {
  const { error } = buildStatusSchema('new', '').safeParse({ ...VALUES, visit_date: '2020-07-12' });

  expect(error?.issues).toMatchObject([{ path: ['visit_time'], message: 'notInFuture' }]);
});

test('neither checks nor sends hidden fields', () => {
  const values = {
    ...VALUES,
    status: 'resolved',
    technician_name: 'x'.repeat(101),
    visit_date: '2020-07-12',
  };

  expect(buildStatusSchema('new', '').parse(values)).toEqual({ status: 'resolved', note: null });
});

test('refuses a status that the ticket has already passed', () => {
  const { error } = buildStatusSchema('resolved', '').safeParse(VALUES);

  expect(error?.issues).toMatchObject([{ path: ['status'], message: 'required' }]);
});

test('a reused technician moves to the front of the recent names', () => {
  expect(addRecentTechnician(['Paweł Gil', 'tomasz bąk'], 'Tomasz Bąk')).toEqual([
    'Tomasz Bąk',
    'Paweł Gil',
  ]);
});

test('a sixth technician replaces the least recent one', () => {
  expect(addRecentTechnician(['E', 'D', 'C', 'B', 'A'], 'F')).toEqual(['F', 'E', 'D', 'C', 'B']);
});
