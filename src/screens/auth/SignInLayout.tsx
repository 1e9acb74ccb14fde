import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { IconButton } from '../../components/IconButton';
import { PosterFan } from '../../components/poster/PosterFan';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { Title } from '../../components/Title';
import { useAppSelector } from '../../store/hooks';
import { selectGatedWriteSubject } from '../../store/session/sessionSlice';
import { SCREEN_MARGIN } from '../../theme/metrics';

interface SignInLayoutProps {
  title: string;
  action: ReactNode;
  onBack?: () => void;
  children: ReactNode;
}

const GATED_VERBS = { save: 'add', follow: 'follow' };

export function SignInLayout({ title, action, onBack, children }: SignInLayoutProps) {
  const navigation = useNavigation();
  const subject = useAppSelector(selectGatedWriteSubject);
  const overline = subject
    ? `to ${GATED_VERBS[subject.action]} “${subject.title.toLowerCase()}”`
    : 'welcome to hallway';

  // The field is the last content, so this keeps it visible when the keyboard shrinks the view.
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToField = () => scrollViewRef.current?.scrollToEnd({ animated: false });

  return (
    <>
      <View style={styles.header}>
        {onBack ? <IconButton icon="arrow-left" label="Change email" onPress={onBack} /> : <View />}
        <IconButton
          icon="close"
          label="Cancel sign-in"
          onPress={() => {
            navigation.goBack();
          }}
        />
      </View>
      <ScreenScrollView
        ref={scrollViewRef}
        onLayout={scrollToField}
        onContentSizeChange={scrollToField}
        contentContainerStyle={styles.content}
      >
        <PosterFan posterWidth={116} />
        <View style={styles.heading}>
          <Text variant="meta" color="primary" numberOfLines={2}>
            {overline}
          </Text>
          <Title variant="display">{title}</Title>
        </View>
        {children}
      </ScreenScrollView>
      <ActionBar>{action}</ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 10,
    paddingBottom: 8,
  },
  content: { gap: 14, paddingTop: 10 },
  heading: { marginTop: 12, marginBottom: -6 },
});
