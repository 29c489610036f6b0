import { Column, Entity, ForeignKey, PrimaryColumn } from 'typeorm';

@Entity('agenda_plans')
export class AgendaPlanEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('gardens', { onDelete: 'CASCADE' })
  gardenId!: string;

  /** The date, forecast and climate that the garden's tasks were last planned for. */
  @Column('text')
  fingerprint!: string;
}
