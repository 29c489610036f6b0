import {
  countDaysBetween,
  getLaterDate,
  getLocaleTag,
  type ReelTemplate,
  type StudioPhoto,
} from '@plotling/contract';
import type { Storyboard } from '../../../adapters/video/video-renderer';
import { getLocalDate } from '../../../lib/local-time';
import { getTranslator } from '../../../lib/translate';
import { findCommonPlant, type Week } from './reel.rules';
import type { ReelOwner } from './studio-photo.service';
import type { WeekFigure } from './weekly-recap.service';

interface StoryboardFacts {
  owner: ReelOwner;
  gardenName: string;
  photos: StudioPhoto[];
  week: Week;
  figures: WeekFigure[];
}

interface StoryboardText extends Pick<Storyboard, 'title' | 'subtitle' | 'figures'> {
  /** One for each photo. */
  captions: (string | undefined)[];
}

/** All text of a video, in its owner's language. */
export function composeStoryboardText(
  template: ReelTemplate,
  { owner: { language, timeZone }, gardenName, photos, week, figures }: StoryboardFacts,
): StoryboardText {
  const translate = getTranslator(language, 'studio');
  // Calendar dates parse as UTC.
  const createDateFormat = (options: Intl.DateTimeFormatOptions) =>
    new Intl.DateTimeFormat(getLocaleTag(language), { ...options, timeZone: 'UTC' });
  const plantNames = photos.map((photo) => photo.plants[0]?.commonName);
  const dates = photos.map((photo) => getLocalDate(new Date(photo.takenAt), timeZone));
  const firstDate = dates.reduce((earliest, date) => (date < earliest ? date : earliest));
  const lastDate = dates.reduce(getLaterDate);

  switch (template) {
    case 'reel': {
      const monthFormat = createDateFormat({ month: 'long', year: 'numeric' });
      return {
        title: gardenName,
        subtitle: monthFormat.formatRange(new Date(firstDate), new Date(lastDate)),
        captions: plantNames,
      };
    }
    case 'timelapse': {
      const dateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
      return {
        title: findCommonPlant(photos)?.commonName ?? gardenName,
        subtitle: translate('growth', { count: countDaysBetween(firstDate, lastDate) + 1 }),
        captions: dates.map((date) => dateFormat.format(new Date(date))),
      };
    }
    case 'weekly': {
      const dayFormat = createDateFormat({ day: 'numeric', month: 'long' });
      const dateRange = dayFormat.formatRange(new Date(week.firstDate), new Date(week.lastDate));
      return {
        title: gardenName,
        subtitle: translate('week', { dateRange }),
        captions: plantNames,
        figures: figures.map(({ name, count }) => ({
          value: count.toLocaleString(getLocaleTag(language)),
          label: translate(`figures.${name}`, { count }),
        })),
      };
    }
  }
}
