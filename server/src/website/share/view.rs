//! What the exposé template shows, as finished text in the page's language.

#[derive(Default)]
pub struct Expose {
    pub icon: &'static str,
    pub badges: Vec<String>,
    /// The first is the large figure of the hero card.
    pub figures: Vec<Fact>,
    pub capacity: Option<Capacity>,
    pub sections: Vec<Section>,
}

pub struct Fact {
    pub label: String,
    pub value: String,
}

pub struct Capacity {
    pub free_percent: f64,
    pub free_text: String,
    pub total_text: String,
}

pub struct Tile {
    pub icon: &'static str,
    pub fact: Fact,
}

pub struct Feature {
    pub label: String,
    pub is_present: bool,
}

pub struct Bar {
    pub fact: Fact,
    /// The length, from 0 to 1.
    pub fraction: f64,
}

/// A heading above either tiles or one card of blocks.
pub struct Section {
    /// The key of the heading in the translation group `section`.
    pub name: &'static str,
    pub tiles: Vec<Tile>,
    pub blocks: Vec<Block>,
}

impl Section {
    /// Pairs an icon with each fact, and leaves the unknown facts out.
    pub fn from_tiles(
        name: &'static str,
        tiles: impl IntoIterator<Item = (&'static str, Option<Fact>)>,
    ) -> Self {
        let tiles = tiles
            .into_iter()
            .filter_map(|(icon, fact)| Some(Tile { icon, fact: fact? }))
            .collect();
        Self {
            name,
            tiles,
            blocks: Vec::new(),
        }
    }

    pub fn from_blocks(name: &'static str, blocks: impl IntoIterator<Item = Block>) -> Self {
        let blocks = blocks
            .into_iter()
            .filter(|block| !block.is_empty())
            .collect();
        Self {
            name,
            tiles: Vec::new(),
            blocks,
        }
    }

    pub fn is_empty(&self) -> bool {
        self.tiles.is_empty() && self.blocks.is_empty()
    }
}

pub enum Block {
    Text(String),
    Tags(Vec<String>),
    Features(Vec<Feature>),
    Rows(Vec<Fact>),
    Bars(Vec<Bar>),
    Total(Option<Fact>),
    PlanLink(Option<String>),
}

impl Block {
    fn is_empty(&self) -> bool {
        match self {
            Self::Text(text) => text.is_empty(),
            Self::Tags(tags) => tags.is_empty(),
            Self::Features(features) => features.is_empty(),
            Self::Rows(rows) => rows.is_empty(),
            Self::Bars(bars) => bars.is_empty(),
            Self::Total(total) => total.is_none(),
            Self::PlanLink(url) => url.is_none(),
        }
    }
}

pub fn collect_known<T>(items: impl IntoIterator<Item = Option<T>>) -> Vec<T> {
    items.into_iter().flatten().collect()
}
