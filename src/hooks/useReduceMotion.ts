import { use } from 'react';
import { ReduceMotionContext } from '../context/ReduceMotionContext';

export function useReduceMotion(): boolean {
  return use(ReduceMotionContext);
}
