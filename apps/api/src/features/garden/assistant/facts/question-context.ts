import type { PlantReference } from '../../../knowledge/species/names/mention-matches';
import { findTerms, type Topic } from '../text/terms';
import type { Fact, GardenSnapshot, QuestionContext } from './fact';
import { listGardenFacts } from './garden-facts';
import { listPlantFacts } from './plant-facts';
import { createSubjects } from './subjects';

const OVERVIEW_TOPICS: Topic[] = ['water', 'light', 'diagnosis'];

export function createQuestionContext(
  question: string,
  garden: GardenSnapshot,
  references: PlantReference[],
): QuestionContext {
  const subjects = createSubjects(references, garden);
  const facts = [
    ...subjects.flatMap((subject) => listPlantFacts(subject, garden)),
    ...listGardenFacts(garden),
  ];
  return { question, garden, subjects, facts };
}

/** The facts on the question's topics or, without any, an overview of its plants. */
export function selectRelevantFacts({ question, garden, facts }: QuestionContext): Fact[] {
  const { topics } = findTerms(question, garden.language);
  const topicFacts = facts.filter((fact) => topics.includes(fact.topic));
  return topicFacts.length > 0
    ? topicFacts
    : facts.filter((fact) => OVERVIEW_TOPICS.includes(fact.topic));
}
