export * from './fields.js';
export * from './limits.js';
export * from './messages.js';
export * from './replies.js';
export * from './requests.js';
export * from './vocabulary.js';
