import type { PropsWithChildren, ReactNode } from 'react';
import { useAsyncAction } from '../../hooks/common';
import { ErrorState } from './ErrorState';
import { SkeletonGroup } from './SkeletonGroup';

interface ListPlaceholderProps extends PropsWithChildren {
  query: { data: unknown; isError: boolean; refetch: () => Promise<void> };
  /** The object of "Loading …" and "Couldn’t load …". */
  subject: string;
  skeleton: ReactNode;
}

/** A skeleton or an error until `query` has data, and then `children`, the empty state. */
export function ListPlaceholder({
  query,
  subject,
  skeleton,
  children,
}: ListPlaceholderProps) {
  const { isPending, runAction } = useAsyncAction(query.refetch);

  if (query.data !== undefined) {
    return children;
  }
  if (query.isError) {
    return (
      <ErrorState
        title={`Couldn’t load ${subject}`}
        isRetrying={isPending}
        onRetry={runAction}
      />
    );
  }
  return <SkeletonGroup label={`Loading ${subject}`}>{skeleton}</SkeletonGroup>;
}
