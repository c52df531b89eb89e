export * from './accounts';
export * from './audits';
export * from './comments';
export * from './companies';
export * from './files';
export * from './findings';
export * from './proofs';
export * from './timeline';
