import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type FunctionComponent } from 'react';

/** Like `memo`, for props that are plain data and are rebuilt with equal content by each refetch. */
export function memoizeByValue<Props extends object>(Component: FunctionComponent<Props>) {
  return memo(Component, (previous, next) => replaceEqualDeep(previous, next) === previous);
}
