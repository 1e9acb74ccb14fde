import { type NavigationContainerRef, StackActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { type DeepLinkTarget, parseDeepLink } from '../lib/deepLinks';
import { showToast } from '../lib/toast';
import { useServices } from '../services/services';
import type { RootStackParamList } from './types';

type Navigation = NavigationContainerRef<RootStackParamList>;

/** Opens what `hallway://` links and push messages point to, once `navigation` is ready. */
export function useExternalNavigation(navigation: Navigation | null): void {
  const { links, pushGateway } = useServices();

  useEffect(() => {
    if (!navigation) {
      return;
    }
    void links.getInitialUrl().then((url) => {
      if (url !== null) {
        openLink(navigation, url);
      }
    });
    return links.subscribe((url) => {
      openLink(navigation, url);
    });
  }, [links, navigation]);

  useEffect(() => {
    if (!navigation) {
      return;
    }
    return pushGateway.onMessage(({ title, body, exhibitionId, wasTapped }) => {
      const openExhibition = () => {
        openTarget(navigation, { recordType: 'exhibition', id: exhibitionId });
      };
      if (wasTapped) {
        openExhibition();
      } else {
        showToast({
          message: `${title}: ${body}`,
          action: { label: 'Open', onPress: openExhibition },
        });
      }
    });
  }, [pushGateway, navigation]);
}

function openLink(navigation: Navigation, url: string): void {
  const target = parseDeepLink(url);
  if (target) {
    openTarget(navigation, target);
  } else {
    showToast({ message: 'This link does not lead to anything in Hallway.', isError: true });
  }
}

// Pushing keeps the current screen, an unsaved form for example, under the opened one.
function openTarget(navigation: Navigation, { recordType, id }: DeepLinkTarget): void {
  const actions = {
    exhibition: StackActions.push('Exhibition', { exhibitionId: id }),
    artist: StackActions.push('Artist', { artistId: id }),
    hall: StackActions.push('Hall', { hallId: id }),
  };
  navigation.dispatch(actions[recordType]);
}
