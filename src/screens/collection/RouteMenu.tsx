import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Route } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { RouteNameSheet } from '../../components/RouteNameSheet';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { useAppDispatch } from '../../store/hooks';
import { deleteRoute, renameRoute } from '../../store/userData/writeThunks';

export function RouteMenu({ route }: { route: Route }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [visibleSheet, setVisibleSheet] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = () => {
    setVisibleSheet(null);
  };

  return (
    <>
      <IconButton
        variant="plain"
        icon="dots-horizontal"
        label={`Options for ${route.name}`}
        onPress={() => {
          setVisibleSheet('menu');
        }}
      />
      <ActionSheet
        isVisible={visibleSheet === 'menu'}
        title={route.name}
        onClose={closeSheet}
        actions={[
          {
            label: 'Rename',
            icon: 'pencil-outline',
            onPress: () => {
              setVisibleSheet('rename');
            },
          },
          {
            label: 'Plan for another day',
            icon: 'calendar-refresh-outline',
            onPress: () => {
              navigation.navigate('RouteBuilder', { sourceRouteId: route.id });
            },
          },
          {
            label: 'Delete',
            icon: 'trash-can-outline',
            isDestructive: true,
            onPress: () => {
              setVisibleSheet('delete');
            },
          },
        ]}
      />
      <RouteNameSheet
        isVisible={visibleSheet === 'rename'}
        title="Rename route"
        initialName={route.name}
        onClose={closeSheet}
        onSubmit={(name) => {
          closeSheet();
          dispatch(renameRoute({ routeId: route.id, name }));
        }}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'delete'}
        title={`Delete “${route.name}”?`}
        message="The route is removed for good. Its exhibitions stay in your saved list."
        confirmLabel="Delete route"
        onClose={closeSheet}
        onConfirm={() => {
          dispatch(deleteRoute(route.id));
        }}
      />
    </>
  );
}
