import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSession } from '@/api/session/session-provider';
import { Banner } from '@/ui/feedback/banner';
import { Illustration } from '@/ui/illustrations/illustration';
import { buildHouseSvg } from '@/ui/illustrations/svg/house';
import { logoSvg } from '@/ui/illustrations/svg/logo';
import { Button } from '@/ui/primitives/button';
import { Column, Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { createStyles } from '@/ui/theme/theme';

const HOUSE_SVG = buildHouseSvg({ hasPanels: true, hasOutdoorUnit: true, hasBattery: true });
const GUTTER = 24;
// Below this height, the full-size title would push the buttons off the screen.
const COMPACT_HEIGHT = 640;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const isFocused = useIsFocused();
  const session = useSession();
  const signOutReason = session.status === 'signed_out' ? session.reason : null;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: GUTTER + insets.bottom }]}
      >
        <Row>
          <View style={styles.logo}>
            <Illustration svg={logoSvg} width={38} />
          </View>
          <Text variant="heading" color="onHero">
            Promyk
          </Text>
        </Row>

        {signOutReason === 'expired' && (
          <Banner tone="warning" message={t('accounts.welcome.expired')} />
        )}
        {signOutReason === 'deleted' && (
          <Banner
            tone="success"
            title={t('privacy.deletion.doneTitle')}
            message={t('privacy.deletion.doneMessage')}
          />
        )}

        <View style={styles.picture}>
          <View style={StyleSheet.absoluteFill}>
            <Illustration svg={HOUSE_SVG} width="100%" />
          </View>
        </View>

        <Text
          role="heading"
          variant={isCompact ? 'figure' : 'title'}
          color="onHero"
          style={!isCompact && styles.title}
        >
          {t('accounts.welcome.title')}
        </Text>
        <Text color="onHeroMuted">{t('accounts.welcome.message')}</Text>

        <Column style={styles.actions}>
          <Button
            label={t('accounts.register.action')}
            variant="accent"
            onPress={() => router.navigate('/register')}
          />
          <Button
            label={t('accounts.signIn.action')}
            variant="onHero"
            onPress={() => router.navigate('/sign-in')}
          />
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  content: { flexGrow: 1, gap: 10, paddingHorizontal: GUTTER, paddingTop: 12 },
  logo: { overflow: 'hidden', borderWidth: 1, borderColor: colors.heroRaised, borderRadius: 11 },
  picture: { flexGrow: 1, minHeight: 140, marginHorizontal: -GUTTER },
  title: { fontSize: 31, lineHeight: 38, letterSpacing: -0.7 },
  actions: { paddingTop: 14 },
}));
