import type { TranslationKey } from '../../locales/i18n';

export interface Credit {
  name: string;
  /** The authors and the license, which are not translated. */
  attribution: string;
  url: string;
}

export const CREDIT_GROUPS: { titleKey: TranslationKey; credits: Credit[] }[] = [
  {
    titleKey: 'about:credits.places',
    credits: [
      { name: 'Open-Meteo.com', attribution: 'CC BY 4.0', url: 'https://open-meteo.com' },
      { name: 'GeoNames', attribution: 'CC BY 4.0', url: 'https://www.geonames.org' },
      { name: 'Unicode CLDR', attribution: 'Unicode License v3', url: 'https://cldr.unicode.org' },
      {
        name: 'Köppen-Geiger',
        attribution: 'Rubel et al. (2017)',
        url: 'https://koeppen-geiger.vu-wien.ac.at',
      },
      {
        name: 'Mapbox',
        attribution: '© Mapbox, © OpenStreetMap',
        url: 'https://www.mapbox.com/about/maps',
      },
    ],
  },
  {
    titleKey: 'about:credits.plants',
    credits: [
      { name: 'Toxic and Non-Toxic Plants', attribution: 'ASPCA', url: 'https://www.aspca.org' },
      { name: 'Ecocrop', attribution: 'FAO', url: 'https://github.com/OpenCLIM/ecocrop' },
      {
        name: 'Irrigation and Drainage Paper 56',
        attribution: 'FAO · Allen et al. (1998)',
        url: 'https://www.fao.org/4/x0490e/x0490e00.htm',
      },
      {
        name: 'OpenFarm',
        attribution: 'MIT License',
        url: 'https://github.com/openfarmcc/OpenFarm',
      },
      { name: 'ADEME', attribution: 'MIT License', url: 'https://www.ademe.fr' },
      { name: 'Open Food Facts', attribution: 'ODbL', url: 'https://world.openfoodfacts.org' },
    ],
  },
  {
    titleKey: 'about:credits.recognition',
    credits: [
      {
        name: 'EfficientNet-Lite',
        attribution: 'Google · Apache 2.0',
        url: 'https://github.com/tensorflow/tpu',
      },
      {
        name: 'PlantDoc',
        attribution: 'D. Singh, N. Jain, P. Jain, P. Kayal, S. Kumawat, N. Batra · CC BY 4.0',
        url: 'https://github.com/pratikkayal/PlantDoc-Dataset',
      },
      {
        name: 'Pl@ntNet-300K',
        attribution: 'C. Garcin et al. · CC BY 4.0',
        url: 'https://plantnet.org',
      },
      {
        name: 'TensorFlow flower photos',
        attribution: 'TensorFlow · CC BY 2.0',
        url: 'https://www.tensorflow.org/datasets/catalog/tf_flowers',
      },
      {
        name: 'Oxford 102 Flowers',
        attribution: 'M.-E. Nilsback, A. Zisserman',
        url: 'https://www.robots.ox.ac.uk/~vgg/data/flowers/102/',
      },
      {
        name: 'Cucumber Disease Recognition Dataset',
        attribution: 'N. Sultana et al. · CC BY 4.0',
        url: 'https://github.com/JohnnyKoshev/cucumber-disease-classification',
      },
      {
        name: 'Strawberry Disease Detection Dataset',
        attribution: 'U. Afzaal et al. · CC BY 4.0',
        url: 'https://github.com/BrunoKreiner/strawberry_diseases',
      },
      {
        name: 'iBean',
        attribution: 'Makerere AI Lab, NaCRRI · MIT License',
        url: 'https://github.com/AI-Lab-Makerere/ibean',
      },
      {
        name: 'Grocery Store Dataset',
        attribution: 'M. Klasson, C. Zhang, H. Kjellström · MIT License',
        url: 'https://github.com/marcusklasson/GroceryStoreDataset',
      },
      {
        name: 'Houses Dataset',
        attribution: 'E. Ahmed, M. Moustafa',
        url: 'https://github.com/emanhamed/Houses-dataset',
      },
    ],
  },
  {
    titleKey: 'about:credits.fonts',
    credits: [
      {
        name: 'Galmuri',
        attribution: 'Lee Minseo · SIL Open Font License 1.1',
        url: 'https://github.com/quiple/galmuri',
      },
      {
        name: 'Inter',
        attribution: 'The Inter Project Authors · SIL Open Font License 1.1',
        url: 'https://github.com/rsms/inter',
      },
      { name: 'Ionicons', attribution: 'Ionic · MIT License', url: 'https://ionic.io/ionicons' },
    ],
  },
];
