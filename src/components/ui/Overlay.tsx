import { createContext, Fragment, type ReactNode, useContext, useId, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AccountContext } from '@/hooks/useAccount';

type NodesById = Record<string, ReactNode>;

const SetOverlaysContext = createContext<(update: (nodesById: NodesById) => NodesById) => void>(() => {
  throw new Error('Overlay requires an OverlayHost ancestor.');
});

/**
 * Renders each `Overlay` above `children`, and hides `children` from screen readers meanwhile.
 * React Native's Modal is not used: iOS cannot present one, or a share sheet, while another is being dismissed.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [nodesById, setNodesById] = useState<NodesById>({});
  const entries = Object.entries(nodesById);
  return (
    <SetOverlaysContext value={setNodesById}>
      <View style={styles.content} aria-hidden={entries.length > 0} collapsable={false}>
        {children}
      </View>
      {entries.map(([id, node]) => (
        <Fragment key={id}>{node}</Fragment>
      ))}
    </SetOverlaysContext>
  );
}

/** Moves `children` to the `OverlayHost`. They keep the account context, but not the route's. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const setNodesById = useContext(SetOverlaysContext);
  const account = useContext(AccountContext);

  useLayoutEffect(() => {
    const node = <AccountContext value={account}>{children}</AccountContext>;
    setNodesById((nodesById) => ({ ...nodesById, [id]: node }));
  }, [id, account, children, setNodesById]);

  useLayoutEffect(
    () => () => setNodesById(({ [id]: _removedNode, ...otherNodes }) => otherNodes),
    [id, setNodesById],
  );

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
