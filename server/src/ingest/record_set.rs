use std::collections::{BTreeMap, BTreeSet};

/// The rows of one database table that a batch has read, saved or removed.
pub struct RecordSet<M, K = String> {
    records: BTreeMap<K, M>,
    /// Saved if the id is in `records`, otherwise removed.
    changed_ids: BTreeSet<K>,
}

impl<M, K: Ord + Clone> RecordSet<M, K> {
    pub fn new(stored: Option<Vec<M>>, get_id: impl Fn(&M) -> K) -> Self {
        let records = stored
            .into_iter()
            .flatten()
            .map(|record| (get_id(&record), record));
        Self {
            records: records.collect(),
            changed_ids: BTreeSet::new(),
        }
    }

    pub fn get(&self, id: &K) -> Option<&M> {
        self.records.get(id)
    }

    pub fn iter(&self) -> impl Iterator<Item = &M> {
        self.records.values()
    }

    pub fn save(&mut self, id: K, record: M) {
        self.changed_ids.insert(id.clone());
        self.records.insert(id, record);
    }

    /// Marks the record as saved and returns it for editing.
    pub fn edit_or_insert(&mut self, id: K, create_record: impl FnOnce() -> M) -> &mut M {
        self.changed_ids.insert(id.clone());
        self.records.entry(id).or_insert_with(create_record)
    }

    pub fn remove(&mut self, id: K) {
        self.records.remove(&id);
        self.changed_ids.insert(id);
    }

    pub fn is_changed(&self, id: &K) -> bool {
        self.changed_ids.contains(id)
    }

    pub fn has_changes(&self) -> bool {
        !self.changed_ids.is_empty()
    }

    pub fn list_saved(&self) -> Vec<&M> {
        self.changed_ids
            .iter()
            .filter_map(|id| self.records.get(id))
            .collect()
    }

    pub fn list_removed_ids(&self) -> Vec<K> {
        self.changed_ids
            .iter()
            .filter(|id| !self.records.contains_key(id))
            .cloned()
            .collect()
    }
}

impl<M, K> Default for RecordSet<M, K> {
    fn default() -> Self {
        Self {
            records: BTreeMap::new(),
            changed_ids: BTreeSet::new(),
        }
    }
}
