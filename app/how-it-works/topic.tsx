import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTICLES } from '@/components/articles/articles';
import { AppText } from '@/components/ui/AppText';
import { LinkTile } from '@/components/ui/LinkTile';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import type { ScreenProps } from '../routes';

export default function TopicScreen({ navigation, route }: ScreenProps<'Topic'>): ReactElement {
  const { topic } = route.params;
  const { icon, color, title, subtitle, sections, citationIds } = ARTICLES[topic];
  return (
    <Screen>
      <PageIntro icon={icon} color={color} title={title} message={subtitle} />
      {sections.map(({ heading, paragraphs, Illustration }) => (
        <View key={heading} style={styles.section}>
          <AppText variant="value" role="heading">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color={COLORS.articleText}>
              {paragraph}
            </AppText>
          ))}
          {Illustration && <Illustration />}
        </View>
      ))}
      <LinkTile
        icon="library"
        color={COLORS.worse}
        title="Sources"
        subtitle={`${citationIds.length} papers behind this page`}
        onPress={() => navigation.navigate('Sources', { topic })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.content, marginBottom: SPACING.screen },
});
