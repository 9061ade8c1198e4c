/** What people come for, for the trades that their category's words do not cover. */
export const NARROW_NEEDS: Record<string, string> = {
  podologue: 'pied semelle ongle incarné cor verrue feet',
  pédicure: 'pied ongle incarné cor feet',
  psychologue: 'psy déprime dépression anxiété angoisse thérapie',
  psychothérapeute: 'psy déprime dépression anxiété angoisse thérapie',
  orthophoniste: 'langage bégaiement dyslexie',
  diététicien: 'régime maigrir poids nutrition nutritionniste',
  diététicienne: 'régime maigrir poids nutrition nutritionniste',
  ophtalmologue: 'yeux vue oculiste',
  dermatologue: 'peau acné eczéma',
  'sage femme': 'grossesse enceinte accouchement',
  piscine: 'nager natation baignade aquagym swim',
  'centre équestre': 'cheval poney équitation',
  cordonnier: 'chaussure ressemeler',
  camping: 'camper tente caravane emplacement',
  glacier: 'sorbet ice cream',
  déménageur: 'déménager',
};
