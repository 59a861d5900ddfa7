import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ARTICLES } from '@/components/articles/articles';
import { CITATIONS, type Citation } from '@/components/articles/citations';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Note } from '@/components/ui/Note';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { COLORS } from '@/constants/colors';
import { SPACING } from '@/constants/spacing';

import type { ScreenProps } from '../routes';

export default function SourcesScreen({ route }: ScreenProps<'Sources'>): ReactElement {
  const article = route.params && ARTICLES[route.params.topic];
  const citations: Citation[] =
    article?.citationIds.map((id) => CITATIONS[id]) ?? Object.values(CITATIONS);
  return (
    <Screen>
      <PageIntro
        icon="library"
        color={COLORS.worse}
        title={article ? `${article.title}: the research` : 'The research'}
        message="These papers are background. None of them tests this score: its weights and limits are Dawnline’s own design."
      />
      {citations.map(({ label, authors, title, publication, doi, finding, limit }) => (
        <Card key={doi} style={styles.card}>
          <AppText variant="label" role="heading">
            {label}
          </AppText>
          <AppText color={COLORS.articleText}>{finding}</AppText>
          {limit && <Note text={limit} />}
          <AppText variant="caption" selectable style={styles.reference}>
            {`${authors}. ${title}${title.endsWith('?') ? '' : '.'} ${publication}.\ndoi:${doi}`}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.tile },
  reference: { marginTop: 4 },
});
