const createEmployee = (owner, overrides) =>
  owner.post('/employees', {
    code: 'E-001',
    name: 'Ravi Patel',
    doj: '2025-04-01',
    basic: 15000,
    weekly_offs: [],
    ...overrides,
  });

const signInAsEmployee = async (app, owner) => {
  const worker = await owner.addUser('employee');
  const employee = await createEmployee(owner, {user_id: worker.userId});
  await app.signIn(worker.email);
  return employee;
};

const requestUnpaidLeave = (owner, employee, date) =>
  owner.post('/leave-requests', {employee_id: employee.id, type: 'unpaid', from: date, to: date});

module.exports = {createEmployee, requestUnpaidLeave, signInAsEmployee};
