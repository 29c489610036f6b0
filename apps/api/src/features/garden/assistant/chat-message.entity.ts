import type { AnswerContent, ChatMessage } from '@plotling/contract';
import { Check, Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { TimestampColumn } from '../../../database/columns';
import type { PlantReference } from '../../knowledge/species/names/mention-matches';

@Entity('chat_messages')
@Index(['userId', 'createdAt', 'id'])
@Check(`(role = 'assistant') = (content IS NOT NULL)`)
export class ChatMessageEntity {
  @PrimaryColumn('uuid')
  id!: string;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  userId!: string;

  @Column('text')
  role!: ChatMessage['role'];

  @Column('text')
  text!: string;

  /** Set for answers. */
  @Column('jsonb', { nullable: true })
  content!: AnswerContent | null;

  /** The plants that an answer was about, which a follow-up question inherits. */
  @Column('jsonb', { default: [] })
  plantReferences!: PlantReference[];

  /** By a moderator. */
  @Column('boolean', { default: false })
  hidden!: boolean;

  @TimestampColumn()
  createdAt!: Date;
}
