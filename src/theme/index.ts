export * from './cardStyles';
export * from './colors';
export * from './fieldStyles';
export * from './layoutStyles';
export * from './tokens';
export * from './useScreenClass';
