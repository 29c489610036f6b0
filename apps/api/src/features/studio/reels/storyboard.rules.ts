import { countDaysBetween, getLocaleTag, type ReelTemplate } from '@plotling/contract';
import type { Storyboard } from '../../../adapters/video/video-renderer';
import { getLocalDate } from '../../../lib/local-time';
import { getTranslator } from '../../../lib/translate';
import { findCommonPlant, type ReelPhoto, type Week } from './reel.rules';
import type { ReelOwner } from './studio-photo.service';
import type { WeekFigure } from './weekly-recap.service';

interface StoryboardFacts {
  owner: ReelOwner;
  gardenName: string;
  photos: ReelPhoto[];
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
  const dates = photos.map(({ takenAt }) => takenAt && getLocalDate(new Date(takenAt), timeZone));
  const knownDates = dates.filter((date) => date !== null).sort();

  switch (template) {
    case 'reel': {
      const monthFormat = createDateFormat({ month: 'long', year: 'numeric' });
      const [firstDate, lastDate] = [knownDates[0], knownDates.at(-1)];
      return {
        title: gardenName,
        subtitle:
          firstDate && lastDate && monthFormat.formatRange(new Date(firstDate), new Date(lastDate)),
        captions: plantNames,
      };
    }
    case 'timelapse': {
      const dateFormat = createDateFormat({ day: 'numeric', month: 'short', year: 'numeric' });
      // The time span is unknown unless both ends have a date.
      const [firstDate, lastDate] = [dates[0], dates.at(-1)];
      return {
        title: findCommonPlant(photos)?.commonName ?? gardenName,
        subtitle:
          firstDate && lastDate
            ? translate('growth', { count: countDaysBetween(firstDate, lastDate) + 1 })
            : undefined,
        captions: dates.map((date) => (date ? dateFormat.format(new Date(date)) : undefined)),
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
