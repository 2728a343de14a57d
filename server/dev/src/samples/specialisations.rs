//! The kinds of provider. Each value stands with the probability that such a provider has it.

use lagepunkt_server::catalogue::Certificate::{
    self, Aeo, Gdp, Haccp, IfsLogistics, Organic, Sqas, Tapa,
};
use lagepunkt_server::catalogue::Industry::{
    self, Automotive, Beverages, BuildingMaterials, Chemicals, ConsumerGoods, Ecommerce,
    Electronics, Fashion, Food, Furniture, Machinery, Paper, Pharma, Retail,
};
use lagepunkt_server::catalogue::Process::{
    self, BatchTracking, ColdChain, CrossDocking, Inspection, JustInTime, Kitting, PreAssembly,
    Returns,
};
use lagepunkt_server::catalogue::Service::{
    self, AirFreight, ContractLogistics, Customs, DangerousGoods, Fulfilment, Groupage, HeavyCargo,
    Intermodal, LastMile, Parcel, SeaFreight, SpareParts, Truckload,
};

pub struct Specialisation {
    /// Completes "Der Schwerpunkt liegt auf …".
    pub focus: &'static str,
    pub trades: &'static [&'static str],
    pub industries: &'static [(Industry, f64)],
    pub services: &'static [(Service, f64)],
    pub processes: &'static [(Process, f64)],
    pub certificates: &'static [(Certificate, f64)],
}

pub const WEIGHTED_SPECIALISATIONS: &[(&Specialisation, u32)] = &[
    (&ROAD_FREIGHT, 24),
    (&FOOD, 17),
    (&ECOMMERCE, 17),
    (&MANUFACTURING, 17),
    (&FORWARDING, 11),
    (&PHARMA, 7),
    (&CHEMICALS, 7),
];

const ROAD_FREIGHT: Specialisation = Specialisation {
    focus: "Ladungsverkehren in Deutschland und den Nachbarländern",
    trades: &["Spedition", "Transporte", "Logistik", "Cargo"],
    industries: &[
        (ConsumerGoods, 1.0),
        (Retail, 0.5),
        (BuildingMaterials, 0.5),
        (Paper, 0.4),
        (Furniture, 0.3),
        (Beverages, 0.3),
    ],
    services: &[
        (Truckload, 1.0),
        (Groupage, 0.8),
        (LastMile, 0.3),
        (Intermodal, 0.2),
        (HeavyCargo, 0.15),
    ],
    processes: &[(CrossDocking, 0.8), (JustInTime, 0.25)],
    certificates: &[(Aeo, 0.15)],
};

const FOOD: Specialisation = Specialisation {
    focus: "der Lagerung und Verteilung von Lebensmitteln",
    trades: &["Frischelogistik", "Lebensmittellogistik", "Logistik"],
    industries: &[(Food, 1.0), (Beverages, 0.6), (Retail, 0.6)],
    services: &[
        (Truckload, 1.0),
        (ContractLogistics, 0.6),
        (Groupage, 0.6),
        (LastMile, 0.35),
    ],
    processes: &[(ColdChain, 0.9), (BatchTracking, 0.9), (CrossDocking, 0.6)],
    certificates: &[(IfsLogistics, 0.75), (Haccp, 0.9), (Organic, 0.4)],
};

const ECOMMERCE: Specialisation = Specialisation {
    focus: "dem Fulfilment für den Onlinehandel",
    trades: &["Fulfilment", "Versandlogistik", "Handelslogistik"],
    industries: &[
        (Ecommerce, 1.0),
        (Fashion, 0.6),
        (ConsumerGoods, 0.6),
        (Electronics, 0.4),
        (Retail, 0.5),
        (Furniture, 0.2),
    ],
    services: &[
        (Fulfilment, 1.0),
        (Parcel, 0.85),
        (LastMile, 0.4),
        (ContractLogistics, 0.5),
        (Customs, 0.25),
    ],
    processes: &[(Returns, 0.95), (Kitting, 0.6), (Inspection, 0.5)],
    certificates: &[(Tapa, 0.2)],
};

const MANUFACTURING: Specialisation = Specialisation {
    focus: "der Kontraktlogistik für die Industrie",
    trades: &["Industrielogistik", "Kontraktlogistik", "Systemlogistik"],
    industries: &[(Machinery, 1.0), (Automotive, 0.8), (Electronics, 0.45)],
    services: &[
        (ContractLogistics, 1.0),
        (SpareParts, 0.7),
        (Truckload, 0.6),
        (HeavyCargo, 0.35),
        (Customs, 0.3),
    ],
    processes: &[
        (JustInTime, 0.85),
        (PreAssembly, 0.6),
        (Kitting, 0.6),
        (Inspection, 0.7),
    ],
    certificates: &[(Aeo, 0.35)],
};

const FORWARDING: Specialisation = Specialisation {
    focus: "internationalen Verkehren samt Zollabwicklung",
    trades: &["Überseespedition", "Air & Sea", "Spedition"],
    industries: &[
        (Machinery, 1.0),
        (Electronics, 0.6),
        (ConsumerGoods, 0.6),
        (Fashion, 0.35),
        (Automotive, 0.4),
    ],
    services: &[
        (SeaFreight, 1.0),
        (AirFreight, 1.0),
        (Customs, 1.0),
        (Intermodal, 0.6),
        (Groupage, 0.4),
    ],
    processes: &[(CrossDocking, 0.6), (Inspection, 0.4)],
    certificates: &[(Aeo, 0.9), (Tapa, 0.35)],
};

const PHARMA: Specialisation = Specialisation {
    focus: "temperaturgeführter Logistik für Arzneimittel",
    trades: &["Pharmalogistik", "Thermologistik"],
    industries: &[(Pharma, 1.0), (Chemicals, 0.25), (Food, 0.15)],
    services: &[
        (ContractLogistics, 1.0),
        (Parcel, 0.5),
        (AirFreight, 0.45),
        (LastMile, 0.5),
    ],
    processes: &[(ColdChain, 1.0), (BatchTracking, 1.0), (Returns, 0.4)],
    certificates: &[(Gdp, 1.0), (Tapa, 0.35), (Aeo, 0.3)],
};

const CHEMICALS: Specialisation = Specialisation {
    focus: "dem sicheren Umgang mit Gefahrgut",
    trades: &["Chemielogistik", "Gefahrgutlogistik"],
    industries: &[(Chemicals, 1.0), (BuildingMaterials, 0.3), (Paper, 0.2)],
    services: &[
        (DangerousGoods, 1.0),
        (Truckload, 0.8),
        (Intermodal, 0.55),
        (ContractLogistics, 0.5),
    ],
    processes: &[(BatchTracking, 0.85), (Inspection, 0.6)],
    certificates: &[(Sqas, 0.9), (Aeo, 0.3)],
};
