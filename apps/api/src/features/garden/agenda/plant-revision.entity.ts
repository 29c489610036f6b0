import { Column, Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';

/**
 * The latest change to a plant, its tasks or its photos. Triggers write it, and it outlives the
 * plant so that a deletion is a change too.
 */
@Entity('plant_revisions')
@Index(['gardenId', 'revision'])
export class PlantRevisionEntity {
  @PrimaryColumn('uuid')
  plantId!: string;

  @Column('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  /** Within a garden it increases in commit order, as every write locks the garden. */
  @Column('bigint', { generated: 'identity' })
  revision!: string;
}
