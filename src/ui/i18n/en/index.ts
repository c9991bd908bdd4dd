export { accounts } from './accounts';
export { common } from './common';
export { errors } from './errors';
export { outbox } from './outbox';
export { profile } from './profile';
export { validation } from './validation';
