import { createContext, memo, use, type FunctionComponent, type ReactNode } from 'react';

/**
 * Like `memo`, but new children render without `Container` rendering again. It is for containers
 * that reconfigure their gesture handlers on every render.
 */
export function memoExceptChildren<Props extends { children: ReactNode }>(
  Container: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedContainer = memo(Container);
  const ChildrenContext = createContext<ReactNode>(null);
  function ChildrenOutlet() {
    return use(ChildrenContext);
  }
  const outlet = <ChildrenOutlet />;

  return function ChildrenProvider(props) {
    return (
      <ChildrenContext value={props.children}>
        <MemoizedContainer {...props}>{outlet}</MemoizedContainer>
      </ChildrenContext>
    );
  };
}
