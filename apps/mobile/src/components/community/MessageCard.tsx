import type { Comment } from '@plotling/contract';
import { AppText, Card } from '..';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ContentMenu } from '../moderation/ContentMenu';
import type { ContentActions } from '../moderation/ContentSheet';
import { Byline } from './Byline';
import { HiddenNotice } from './HiddenNotice';
import { styles } from './styles/Content.styles';

interface MessageCardProps extends Pick<ContentActions, 'deletion' | 'canDelete'> {
  type: 'comment' | 'reply';
  message: Pick<Comment, 'id' | 'author' | 'hidden' | 'createdAt' | 'editedAt'>;
  text: string;
  isEditable?: boolean;
}

/** A comment or a forum reply. */
export function MessageCard({
  type,
  message,
  text,
  isEditable = true,
  ...deletionProps
}: MessageCardProps) {
  const navigation = useAppNavigation();
  const openEditor = () => navigation.navigate('EditText', { type, id: message.id, text });

  return (
    <Card style={styles.card}>
      <Byline content={message}>
        <ContentMenu
          {...deletionProps}
          targetType={type}
          targetId={message.id}
          author={message.author}
          onEdit={isEditable ? openEditor : undefined}
        />
      </Byline>
      {message.hidden && <HiddenNotice />}
      <AppText selectable>{text}</AppText>
    </Card>
  );
}
