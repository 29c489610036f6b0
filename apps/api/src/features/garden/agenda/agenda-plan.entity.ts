import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('agenda_plans')
export class AgendaPlanEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  /** The date, forecast and climate that the garden's tasks were last planned for. */
  @Column('text')
  fingerprint!: string;

  /** Tasks to do by that date. Every replan stores it, so Home does not scan a large garden. */
  @Column('integer', { default: 0 })
  dueTaskCount!: number;

  /** Those that Home shows, in its order. */
  @Column('uuid', { array: true, default: '{}' })
  firstDueTaskIds!: string[];
}
