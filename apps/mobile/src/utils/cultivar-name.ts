/** Botanical style, which is the same in every language: Rosa ‘Albertine’. */
export function formatCultivarName(speciesName: string, variety: string | null): string {
  return variety ? `${speciesName} ‘${variety}’` : speciesName;
}
