export * from './file.ts';
export * from './read.ts';
export * from './toMap.ts';
export * from './write.ts';
