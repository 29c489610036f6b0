import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { AppText, TapedPhoto, Touchable } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatters } from '../../hooks/useFormatters';
import { getCalendarDate } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { styles } from './styles/StoryStrip.styles';
import type { Story } from './useStories';

export function StoryStrip({ gardenId, stories }: { gardenId: string; stories: Story[] }) {
  const { t } = useTranslation('gardenPage');
  const navigation = useAppNavigation();
  const { formatDayAndMonth } = useFormatters();
  if (stories.length === 0) return null;

  return (
    <View>
      <AppText role="heading" variant="heading">
        {t('stories.title')}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {stories.map(({ key, post, photo }, index) => {
          const label = t('stories.position', { position: index + 1, total: stories.length });
          const caption = formatDayAndMonth(getCalendarDate(new Date(post.createdAt)));
          return (
            <Touchable
              key={key}
              aria-label={joinDetails(caption, label)}
              onPress={() => navigation.navigate('StoryViewer', { gardenId, storyKey: key })}
            >
              <View style={index % 2 === 0 ? styles.tiltedLeft : styles.tiltedRight}>
                <TapedPhoto
                  photo={photo}
                  size="thumbnail"
                  width={124}
                  label={label}
                  caption={caption}
                />
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
