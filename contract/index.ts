export * from './display';
export * from './errors';
export * from './revisions';
export * from './routes';
export * from './schemas';
