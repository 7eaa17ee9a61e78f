export * from './display';
export * from './errors';
export * from './routes';
export * from './schemas';
