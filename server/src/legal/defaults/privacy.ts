import type {Localised} from '@village/contract/language';
import {PURGE_DAYS} from '@village/contract/posts/lifecycle';
import {POST_RULES} from '@village/contract/posts/post';
import {DAY_MS} from '@village/contract/time/days';

import {SILENT_CONVERSATION_DAYS} from '../../messages/purge';
import {DEVICE_LIFE_MS, NOTIFICATION_LIFE_MS} from '../../notifications/purge';

const reportDays = POST_RULES.lostfound.lifeDays;
const adDays = POST_RULES.classified.lifeDays;
const notificationDays = NOTIFICATION_LIFE_MS / DAY_MS;
const deviceDays = DEVICE_LIFE_MS / DAY_MS;

export const privacyText = (village: string): Localised => ({
  fr: `La mairie (${village}) est responsable des données décrites ici. Elles servent seulement à faire fonctionner l’application : ni publicité, ni mesure d’audience, ni revente.
# Ce qui est conservé, et combien de temps
- Votre compte (e-mail, nom, empreinte du mot de passe, langue, favoris, abonnements, personnes bloquées, rôles et suspensions), vos votes, demandes d’accès et corrections proposées : au plus jusqu’à sa suppression. Il vaut pour tous les villages de ce serveur.
- Vos annonces, leurs photos et leurs témoignages : affichées ${reportDays} jours (perdu ou trouvé) ou ${adDays} jours (petite annonce) sauf prolongation, puis effacées ${PURGE_DAYS} jours après leur expiration, ou dès que vous les supprimez.
- Vos conversations : ${SILENT_CONVERSATION_DAYS} jours après leur dernier message.
- Les signalements : tant que le contenu signalé existe.
- Les notifications : ${notificationDays} jours. L’identifiant aléatoire de votre appareil et ses abonnements, même sans compte : ${deviceDays} jours après sa dernière utilisation.
- Une empreinte de votre adresse IP, pour limiter les abus : deux jours au plus.
# Qui voit quoi
- Vos annonces sont publiques. Votre téléphone n’y figure que si vous le choisissez. Le numéro de puce d’un animal reste secret, et la position est retirée des photos.
- Votre nom est visible des personnes avec qui vous échangez ou qui vous bloquent, et de la mairie. Votre e-mail n’est jamais montré aux autres habitants.
- Dans l’application, seules ses deux personnes lisent une conversation. Signaler un message montre à la mairie ce seul message. Les messages ne sont pas chiffrés de bout en bout : l’hébergeur du serveur a un accès technique à la base de données.
# Services extérieurs
Si l’hébergeur l’a activé, les rapports d’erreur partent chez Sentry, avec l’identifiant du compte mais sans e-mail. Sur téléphone, les cartes sont dessinées par Apple ou Google. Une notification non lue peut vous être envoyée par e-mail ; cela se désactive.
# Vos droits
Supprimer votre compte efface vos annonces, photos, témoignages et conversations. Vos votes et signalements restent, sans lien avec vous, ainsi que ce que vous avez publié au nom d’un commerce, d’une association ou de la mairie. Les sauvegardes de l’hébergeur gardent une copie jusqu’à leur remplacement.
Pour consulter ou corriger vos données, ou vous opposer à leur usage, contactez la mairie. Vous pouvez aussi saisir la CNIL (cnil.fr).`,
  en: `The town hall (${village}) is responsible for the data described here. It serves only to run the app: no advertising, no audience tracking, no resale.
# What is kept, and for how long
- Your account (e-mail address, name, password hash, language, favourites, subscriptions, blocked people, roles and bars), votes, access requests and suggested corrections: until you delete it, at most. It works in every village on this server.
- Your posts, their photos and sightings: shown for ${reportDays} days (lost or found) or ${adDays} days (classified ad) unless renewed, then erased ${PURGE_DAYS} days after they expire, or as soon as you delete them.
- Your conversations: ${SILENT_CONVERSATION_DAYS} days after their last message.
- Reports of abuse: as long as the reported content exists.
- Notifications: ${notificationDays} days. Your device’s random identifier and its subscriptions, even with no account: ${deviceDays} days after its last use.
- A hash of your IP address, to limit abuse: two days at most.
# Who sees what
- Your posts are public. They show your phone number only if you choose so. A pet’s chip number stays secret, and photos are stripped of their location.
- Your name is seen by the people you deal with or who block you, and by the town hall. Your e-mail address is never shown to other residents.
- In the app, only its two people can read a conversation. Reporting a message shows the town hall that message alone. Messages are not end-to-end encrypted: whoever hosts the server has technical access to the database.
# Outside services
If the host has turned it on, error reports go to Sentry, with the account’s identifier but no e-mail address. On a phone, maps are drawn by Apple or Google. An unread notification may be e-mailed to you; you can turn that off.
# Your rights
Deleting your account erases your posts, photos, sightings and conversations. Your votes and reports of abuse stay, with no link to you, as does what you published for a shop, an association or the town hall. The host’s backups keep a copy until they are replaced.
To see or correct your data, or object to its use, contact the town hall. You may also complain to the CNIL (cnil.fr).`,
});
