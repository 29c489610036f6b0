import { Column, Entity, ForeignKey, Index } from 'typeorm';
import { ContentColumns } from '../../../database/content-columns';

@Entity('comments')
@Index(['postId', 'createdAt', 'id'], { where: '"postId" IS NOT NULL' })
@Index(['gardenId', 'createdAt', 'id'], { where: '"postId" IS NULL' })
export class CommentEntity extends ContentColumns {
  /** For a comment on a post, the post's garden. */
  @Column('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  @Index()
  gardenId!: string;

  @Column('uuid', { nullable: true })
  @ForeignKey('posts', { onDelete: 'CASCADE' })
  postId!: string | null;

  @Column('uuid')
  @ForeignKey('users', { onDelete: 'CASCADE' })
  @Index()
  authorId!: string;

  @Column('text')
  text!: string;
}
