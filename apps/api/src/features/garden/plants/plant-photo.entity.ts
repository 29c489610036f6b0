import { Entity, ForeignKey, Index, PrimaryColumn } from 'typeorm';
import { PhotoReference } from '../../account/media/photo.entity';

@Entity('plant_photos')
export class PlantPhotoEntity {
  @PrimaryColumn('uuid')
  @ForeignKey('plants', { onDelete: 'CASCADE' })
  plantId!: string;

  @PrimaryColumn('uuid')
  @PhotoReference()
  @Index()
  photoId!: string;
}
