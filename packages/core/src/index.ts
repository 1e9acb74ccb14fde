export * from './availability';
export * from './dates';
export * from './geo';
export * from './limits';
export * from './planner/plan';
export * from './planner/suggestions';
export type * from './planner/types';
export * from './planner/validation';
export * from './validation';
