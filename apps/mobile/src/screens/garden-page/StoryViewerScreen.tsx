import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Button,
  CachedPhoto,
  Icon,
  IconButton,
  TapedPhoto,
  Touchable,
} from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import { styles } from './styles/StoryViewerScreen.styles';
import { useStories, type Story } from './useStories';

const TEXT_LINE_COUNT = 6;

export function StoryViewerScreen({
  route,
}: StaticScreenProps<{ gardenId: string; storyKey: string }>) {
  const { t } = useTranslation(['gardenPage', 'community', 'common']);
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const insets = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomInset() };
  const { stories, isLoading } = useStories(route.params.gardenId);
  const [storyKey, setStoryKey] = useState(route.params.storyKey);

  // Falls back to the first story if the shown one is deleted.
  const shownIndex = Math.max(
    0,
    stories.findIndex(({ key }) => key === storyKey),
  );
  const story = stories[shownIndex];

  // The last story was deleted, or the user lost access to the garden.
  const shouldClose = isFocused && !isLoading && !story;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [navigation, shouldClose]);

  function showStory(index: number) {
    const nextStory = stories[index];
    if (nextStory) setStoryKey(nextStory.key);
    else navigation.goBack();
  }

  return (
    <View style={[styles.viewer, insets]}>
      {isFocused && <StatusBar style="light" />}
      {story && (
        <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
          <CachedPhoto
            photo={story.photo}
            size="thumbnail"
            label=""
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View
        accessible
        role="progressbar"
        aria-label={t('stories.position', { position: shownIndex + 1, total: stories.length })}
        style={styles.progress}
      >
        {stories.map(({ key }, index) => (
          <View key={key} style={[styles.segment, index > shownIndex && styles.upcomingSegment]} />
        ))}
      </View>
      <View style={styles.header}>
        <AppText
          role="heading"
          variant="heading"
          color="inverse"
          numberOfLines={1}
          style={styles.title}
        >
          {story?.post.gardenName}
        </AppText>
        <IconButton
          icon="close"
          color="inverse"
          label={t('common:actions.close')}
          onPress={navigation.goBack}
        />
      </View>
      {story && (
        <>
          <StorySlide story={story} onStep={(step) => showStory(shownIndex + step)} />
          <View style={styles.footer}>
            <Button
              variant="outline"
              icon="chatbubble-outline"
              label={t('community:comments.count', { count: story.post.commentCount })}
              onPress={() => navigation.push('Post', { postId: story.post.id })}
            />
          </View>
        </>
      )}
    </View>
  );
}

/** Its left and right halves step backwards and forwards. */
function StorySlide({ story, onStep }: { story: Story; onStep(step: -1 | 1): void }) {
  const { t } = useTranslation(['common', 'community']);
  const { post, photo } = story;
  const age = useRelativeTime(post.createdAt);

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.slide}>
      <TapedPhoto
        photo={photo}
        width="100%"
        label={t('community:photoBy', { name: post.author.displayName })}
        caption={age}
      />
      <AppText color="inverse" isCentered numberOfLines={TEXT_LINE_COUNT}>
        {post.text}
      </AppText>
      <View style={[StyleSheet.absoluteFill, styles.tapZones]}>
        <Touchable
          aria-label={t('pager.previous')}
          onPress={() => onStep(-1)}
          style={styles.tapZone}
        >
          <Icon name="chevron-back" color="inverse" />
        </Touchable>
        <Touchable
          aria-label={t('pager.next')}
          onPress={() => onStep(1)}
          style={[styles.tapZone, styles.nextZone]}
        >
          <Icon name="chevron-forward" color="inverse" />
        </Touchable>
      </View>
    </ScrollView>
  );
}
