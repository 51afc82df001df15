import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIdleTask } from '../../navigation/use-idle-task';
import { createPageState, PageContext } from './page-context';

interface PageProps {
  isActive: boolean;
  children: ReactNode;
}

/**
 * One of several pages that fill the same parent. An inactive page is mounted and kept current in
 * idle time, off screen, so that switching to it renders nothing.
 */
export default function Page({ isActive, children }: PageProps) {
  const [pageState] = useState(() => createPageState(isActive));
  useEffect(() => pageState.setState({ isActive }), [isActive, pageState]);

  const [content, setContent] = useState(isActive ? children : null);
  const updateContent = useCallback(() => setContent(children), [children]);
  if (isActive && content !== children) {
    updateContent();
  }
  useIdleTask(content === children ? null : updateContent);

  return (
    <View
      testID={isActive ? undefined : 'inactive-page'}
      aria-hidden={!isActive}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isActive && styles.offScreen]}>
      <PageContext value={pageState}>{content}</PageContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // Unlike `display: 'none'`, this keeps the layout, which a list needs in order to draw its rows.
  offScreen: { transform: [{ translateX: '200%' }] },
});
