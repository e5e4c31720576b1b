import type { CollectionReference, DocumentReference, Firestore } from 'firebase-admin/firestore';

export function getMemberReference(firestore: Firestore, memberId: string): DocumentReference {
  return firestore.collection('members').doc(memberId);
}

export function getListReference(firestore: Firestore, listId: string): DocumentReference {
  return firestore.collection('lists').doc(listId);
}

export function getTaskCollection(firestore: Firestore, listId: string): CollectionReference {
  return getListReference(firestore, listId).collection('tasks');
}

export function getEventCollection(firestore: Firestore, listId: string): CollectionReference {
  return getListReference(firestore, listId).collection('events');
}

/** The id of an invite document is its code. */
export function getInviteCollection(firestore: Firestore): CollectionReference {
  return firestore.collection('invites');
}
