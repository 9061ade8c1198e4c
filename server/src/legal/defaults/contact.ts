import type {Localised} from '@village/contract/language';

export const contactText = (village: string): Localised => ({
  fr: `La mairie (${village}) gère cette application. Écrivez-lui pour une question, pour contester une décision de modération ou pour exercer vos droits sur vos données.
# Un contenu pose problème
Ouvrez-le, puis choisissez « Signaler ce contenu » dans son menu : la mairie est prévenue.
# Une fiche de l’annuaire est fausse
Ouvrez la fiche, puis « Signaler une erreur ».
# En cas d’urgence
Personne ne lit l’application en permanence. Appelez le 112, ou écrivez au 114 par SMS.`,
  en: `The town hall (${village}) runs this app. Write to it with a question, to contest a moderation decision or to exercise your rights over your data.
# Something posted is a problem
Open it, then choose “Report content” in its menu: the town hall is told.
# A directory entry is wrong
Open the entry and suggest a correction from there.
# In an emergency
Nobody watches the app around the clock. Call 112, or text 114.`,
});
