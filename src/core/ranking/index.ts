export * from './listOrder';
export * from './straightLines';
