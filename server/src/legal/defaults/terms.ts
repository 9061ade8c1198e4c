import type {Localised} from '@village/contract/language';
import {REPORTERS_TO_HIDE} from '@village/contract/moderation/report';

export const termsText = (village: string): Localised => ({
  fr: `Cette application gratuite est gérée par la mairie (${village}). Tout le monde peut la consulter. Créer un compte, pour publier, écrire ou voter, vaut acceptation de ces conditions.
# Ce que vous publiez
Vous répondez de vos textes et de vos photos. Ils restent à vous ; vous permettez qu’ils soient affichés dans l’application, y compris dans les villages voisins. Aucun des contenus suivants n’est toléré :
- insultes, menaces, harcèlement ou propos haineux ;
- contenus choquants ou illégaux ;
- arnaques, fausses informations et publicité non sollicitée ;
- photos, papiers d’identité ou coordonnées d’autrui sans son accord.
# Échanges entre habitants
La mairie ne vérifie pas les annonces avant leur parution et ne prend part à aucune vente. Ne payez jamais pour récupérer un animal ou un objet.
# Signalement et modération
Vous pouvez signaler un contenu ou un message reçu, et bloquer une personne. Un contenu signalé par ${REPORTERS_TO_HIDE} personnes est masqué jusqu’à la décision de la mairie, sauf s’il vient d’elle. La mairie peut masquer un contenu, ce dont son auteur est averti, et interdire à un compte de publier dans le village. Pour contester, voyez la page Contact.
# Limites du service
Horaires et informations sont donnés à titre indicatif. Une notification peut arriver en retard, ou ne pas arriver : l’application ne remplace ni les secours ni les alertes officielles.
# Partir
Vous pouvez supprimer votre compte à tout moment, depuis la page du compte.`,
  en: `This free app is run by the town hall (${village}). Anyone can read it. By creating an account, to post, write or vote, you accept these terms.
# What you post
You answer for your texts and photos. They remain yours; you allow them to be shown in the app, in neighbouring villages too. None of the following is tolerated:
- insults, threats, harassment or hate speech;
- shocking or illegal content;
- scams, false information and spam;
- other people’s photos, identity papers or contact details without their consent.
# Dealings between residents
The town hall does not check posts before they appear, and takes no part in any sale. Never pay to get an animal or an object back.
# Reporting and moderation
You can report content or a message that you received, and block a person. Content reported by ${REPORTERS_TO_HIDE} people is hidden until the town hall decides, unless it is the town hall’s own. The town hall can hide content, in which case its author is told, and bar an account from posting in the village. To contest a decision, see the Contact page.
# Limits of the service
Opening hours and other information are a guide only. A notification may come late or not at all: the app replaces neither the emergency services nor official alerts.
# Leaving
You can delete your account at any time, from the account page.`,
});
